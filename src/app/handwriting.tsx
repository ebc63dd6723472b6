export { HandwritingScreen as default } from '@/modules/handwriting';
