export * from './content-audio';
export * from './playback';
export * from './use-audio';
