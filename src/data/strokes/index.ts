export * from './geometry';
export * from './loaders';
export * from './queries';
export * from './types';
