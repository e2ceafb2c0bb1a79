import { MINUTE, toIso, toMs } from '../../domain/time.js';

// In the device's zone, where a day need not have 24 hours.
export const startOfDay = (time) => toIso(new Date(time).setHours(0, 0, 0, 0));
export const endOfDay = (time) => toIso(new Date(time).setHours(24, 0, 0, 0) - 1);

/** The day that the device's calendar shows at a time, as 2027-01-06. */
export const calendarDay = (time) => toIso(toMs(time) - new Date(time).getTimezoneOffset() * MINUTE).slice(0, 10);
