export { ListenTonesScreen } from './ui/listen/ListenTonesScreen';
export { SayTonesScreen } from './ui/say/SayTonesScreen';
