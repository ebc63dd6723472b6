export { FirstRunScreen } from './ui/FirstRunScreen';
