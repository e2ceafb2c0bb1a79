// These guard against abuse. None of them caps how much an account may hold.
export const MAX_CHANGES_PER_SYNC = 1000;
export const MAX_MEASUREMENTS_PER_MESSAGE = 5000;
export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;
export const MAX_IMPORT_READINGS = 5_000_000;
export const MAX_IMPORT_SERIES = 2000;
export const MAX_PHOTOS_PER_READING = 5;
export const MAX_RECIPIENTS = 5;
export const UNCONFIRMED_MAILS_A_DAY = 20;
export const MAILS_AN_HOUR = 200;
export const MAX_COMMENT_LENGTH = 2000;

/** How long deleted readings and gauges can be restored, and a phone keeps what the server has confirmed. */
export const RETENTION_DAYS = 30;
