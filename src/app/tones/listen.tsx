export { ListenTonesScreen as default } from '@/modules/pronunciation';
