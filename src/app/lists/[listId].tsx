export { WordListScreen as default } from '@/modules/vocabulary';
