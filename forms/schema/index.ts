export * from './blocks';
export * from './cells';
export type * from './definition';
export * from './sections';
