export type * from './billing';
export * from './context';
export type * from './reminders';
export type * from './types';
