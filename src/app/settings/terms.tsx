export { TermsScreen as default } from '@/modules/settings';
