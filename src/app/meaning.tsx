export { MeaningScreen as default } from '@/modules/vocabulary';
