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
 * @property {PushService} pushService
 */

/**
 * A notification replaces an earlier one with the same `id`. A tap opens `path`.
 *
 * @typedef {{ id: string, kind: string, title: string, body: string, path: string }} DeviceNotification
 */

/**
 * The device's notification system.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string>} getPermission Resolves with a NotificationPermission.
 * @property {() => Promise<string>} requestPermission Resolves with a NotificationPermission.
 * @property {() => Promise<void>} [openSettings] Absent in a browser.
 * @property {(notification: DeviceNotification) => Promise<void>} presentNotification
 * @property {(notification: DeviceNotification, date: Date) => Promise<void>} [scheduleNotification]
 *   Absent in a browser.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(id: string) => Promise<void>} [cancelNotification] Absent in a browser.
 * @property {(path: string) => Promise<void>} dismissNotifications
 * @property {() => Promise<void>} clearNotifications Removes scheduled and presented ones.
 * @property {(listener: (path: string) => void) => () => void} addTapListener Also reports the tap
 *   that launched the app. Returns a function that unsubscribes.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => use(ServicesContext);
