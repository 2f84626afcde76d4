export * from './artworkColors';
export * from './defineStyles';
export * from './ThemeRoot';
export * from './tokens';
