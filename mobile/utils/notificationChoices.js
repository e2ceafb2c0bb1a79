export const NOTIFICATIONS_KEY = 'notifications';

/** `choices` is the stored preference, if there is one. Every kind is on until it is switched off. */
export const wantsNotification = (choices, { kind }) => choices?.[kind] !== false;
