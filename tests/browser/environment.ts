export const SERVER_URL = `http://localhost:${process.env.E2E_SERVER_PORT ?? 8100}`;

/** Set `E2E_APP_URL` to test a running `npm run dev` preview instead of a fresh export. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8101';

export const CHROMIUM_ARGUMENTS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-gpu',
];
