export * from './hooks';
export * from './talk-access';
