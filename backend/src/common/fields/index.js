export * from './contact-fields';
export * from './optional-text-field';
export * from './query-fields';
export * from './value-fields';
