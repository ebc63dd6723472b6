export * from './client';
export * from './error-messages';
export * from './errors';
