export type * from './billing';
export * from './context';
export type * from './types';
