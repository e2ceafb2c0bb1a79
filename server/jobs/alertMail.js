export { sendAlertMail as run } from '../services/alerts/mail.js';

export const concurrency = 2;
