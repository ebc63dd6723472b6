export { TalkScreen as default } from '@/modules/talk';
