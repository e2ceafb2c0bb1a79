import { DEVICE_DATES } from '../../domain/dates.js';
import { DAY, HOUR, MINUTE, toMs } from '../../domain/time.js';

export const { formatDate, formatMonth, formatClock, formatDateTime } = DEVICE_DATES;

export const formatCount = (count) => (count < 1000 ? String(count) : count.toLocaleString());
export const plural = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;

export function formatAgo(time, now = Date.now()) {
  const age = now - toMs(time);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return age < 30 * DAY ? `${plural(Math.floor(age / DAY), 'day')} ago` : formatDate(time);
}

export function formatBytes(bytes) {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(2)} GB`;
}
