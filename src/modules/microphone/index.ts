export { useHoldToRecord, type HoldToRecord } from './data/use-hold-to-record';
export { useMicrophoneRequest } from './data/use-microphone-request';
export { InputLevelMeter } from './ui/InputLevelMeter';
export { MicrophoneButton } from './ui/MicrophoneButton';
export { MicrophoneScreen } from './ui/MicrophoneScreen';
