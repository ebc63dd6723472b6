export { LessonsScreen as default } from '@/modules/lessons';
