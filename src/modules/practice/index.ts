export { useIsAudioAvailable, useWordAutoplay } from './data/use-word-audio';
export { ExerciseSummary } from './ui/ExerciseSummary';
export { FittedHanzi } from './ui/FittedHanzi';
export { AnswerFeedback } from './ui/quiz/AnswerFeedback';
export { QuizOptions } from './ui/quiz/QuizOptions';
export { QuizPrompt } from './ui/quiz/QuizPrompt';
export { WordSummary } from './ui/WordSummary';
