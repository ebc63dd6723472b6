export { SignInScreen as default } from '@/modules/auth';
