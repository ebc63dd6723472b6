export * from './hooks';
export * from './talk-access';
export * from './tier';
