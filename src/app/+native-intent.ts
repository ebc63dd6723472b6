export { redirectSystemPath } from '@/modules/auth';
