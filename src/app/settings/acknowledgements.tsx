export { AcknowledgementsScreen as default } from '@/modules/settings';
