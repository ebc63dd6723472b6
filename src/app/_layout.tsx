export {
  CrashScreen as ErrorBoundary,
  RootLayout as default,
  LoadingScreen as SuspenseFallback,
} from '@/modules/shell';

// A screen opened by a deep link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
