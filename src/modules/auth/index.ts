export { useAccountEffects } from './data/use-account-effects';
export { redirectSystemPath } from './logic/redirect-system-path';
export { SignInScreen } from './ui/SignInScreen';
