export { LessonScreen as default } from '@/modules/lessons';
