export { SayTonesScreen as default } from '@/modules/pronunciation';
