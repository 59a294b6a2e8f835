export * from './goals';
export * from './losses';
export * from './setup';
export * from './sync';
export * from './team';
