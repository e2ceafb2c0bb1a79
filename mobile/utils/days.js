import { toIso } from '../../domain/time.js';

// In the device's zone, where a day need not have 24 hours.
export const startOfDay = (time) => toIso(new Date(time).setHours(0, 0, 0, 0));
export const endOfDay = (time) => toIso(new Date(time).setHours(24, 0, 0, 0) - 1);
