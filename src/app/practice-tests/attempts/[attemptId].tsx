export { ResultScreen as default } from '@/modules/practice-tests';
