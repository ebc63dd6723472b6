export { WordScreen as default } from '@/modules/vocabulary';
