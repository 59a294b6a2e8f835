export * from './entryUsage';
export * from './goals';
export * from './losses';
export * from './recording';
export * from './search';
export * from './setup';
export * from './sync';
export * from './team';
