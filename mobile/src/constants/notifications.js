export const NotificationPermission = {
  GRANTED: 'granted',
  REQUESTABLE: 'requestable',
  DENIED: 'denied',
};

/** The path of warnings and report outcomes, whose text exists only in the notification. */
export const TEAM_NOTICE_PATH = '/account';
