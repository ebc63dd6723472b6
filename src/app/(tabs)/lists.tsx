export { ListsScreen as default } from '@/modules/vocabulary';
