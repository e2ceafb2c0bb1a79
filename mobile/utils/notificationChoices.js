export const NOTIFICATIONS_KEY = 'notifications';

/** The kinds of alert that this device may announce. */
export const NOTIFICATION_KINDS = {
  threshold: 'Threshold crossed',
  battery: 'Sensor battery low',
  subscription: 'Subscription ending',
  offline: 'Sensor silent',
};

/** `choices` is the stored preference, if there is one. Every kind is on until it is switched off. */
export const wantsNotification = (choices, { kind }) => choices?.[kind] !== false;
