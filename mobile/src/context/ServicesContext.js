import { createContext, use } from 'react';

/**
 * What an entry point hands to the app.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {(options: { apiUrl: string, token: string }) => object} createSocket
 * @property {{ isAvailable: boolean, Buttons: Function }} platformSignIn `Buttons` receives
 *   `onSignIn(requestCredential)`, where `requestCredential` resolves with the body for
 *   POST /auth/platform, or with null when the user cancels.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => use(ServicesContext);
