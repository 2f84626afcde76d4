// Factories insert rows directly. Overrides are camelCase column names.
export * from './accounts';
export * from './conversations';
export * from './photos';
export * from './properties';
export * from './reviews';
