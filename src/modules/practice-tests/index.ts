export { useDeadlineSubmission } from './data/use-deadline-submission';
export { PracticeTestsScreen } from './ui/picker/PracticeTestsScreen';
export { ResultScreen } from './ui/result/ResultScreen';
export { TestScreen } from './ui/test/TestScreen';
