export * from './ConnectionBanner';
export * from './EmptyState';
export * from './ErrorState';
export * from './PagedList';
export * from './QueryContent';
export * from './Screen';
export * from './ScreenHeaders';
export * from './ScrollBody';
