export { PracticeTestsScreen as default } from '@/modules/practice-tests';
