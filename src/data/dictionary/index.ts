export * from './catalog';
export * from './level-name';
export * from './loaders';
export * from './queries';
export * from './types';
