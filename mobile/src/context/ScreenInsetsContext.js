import { createContext, use } from 'react';

export const ScreenInsetsContext = createContext({ bottomInset: 0, footerHeight: 0 });

/** `bottomInset` is the padding that keeps scrolling content clear of the tab bar and home bar. */
export const useScreenInsets = () => use(ScreenInsetsContext);
