export { HistoryScreen as default } from '@/modules/talk';
