export { TestScreen as default } from '@/modules/practice-tests';
