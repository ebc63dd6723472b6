export { HandwritingScreen } from './ui/HandwritingScreen';
