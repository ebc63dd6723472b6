export { SessionScreen as default } from '@/modules/practice';
