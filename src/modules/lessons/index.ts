export { LessonScreen } from './ui/LessonScreen';
export { LessonsScreen } from './ui/list/LessonsScreen';
export { NextLessonCard } from './ui/NextLessonCard';
