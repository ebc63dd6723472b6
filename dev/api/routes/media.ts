import type { Handlers } from '../handlers';

export const mediaHandlers: Handlers = {
  'GET /media/audio/{key}': () =>
    new Response(new Uint8Array(1000), { headers: { 'Content-Type': 'audio/mp4' } }),
};
