export { CrashScreen } from './ui/CrashScreen';
export { LoadingScreen } from './ui/LoadingScreen';
export { NotFoundScreen } from './ui/NotFoundScreen';
export { RootLayout } from './ui/RootLayout';
export { TabLayout } from './ui/TabLayout';
