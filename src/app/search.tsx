export { SearchScreen as default } from '@/modules/vocabulary';
