/** The `sessionStorage` keys of the state that the operating system would keep across launches. */
export const NOTIFICATION_STORAGE_KEYS = {
  permission: 'preview:notification-permission',
  /** A response that the app has not received yet, as at a cold start. */
  response: 'preview:notification-response',
  /** While this key is set, scheduling rejects. */
  failure: 'preview:notification-failure',
} as const;
