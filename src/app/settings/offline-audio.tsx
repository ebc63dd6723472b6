export { OfflineAudioScreen as default } from '@/modules/vocabulary';
