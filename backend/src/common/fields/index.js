export * from './contact-fields';
export * from './query-fields';
export * from './value-fields';
