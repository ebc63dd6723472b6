export { LobbyScreen as default } from '@/modules/talk';
