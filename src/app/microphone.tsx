export { MicrophoneScreen as default } from '@/modules/microphone';
