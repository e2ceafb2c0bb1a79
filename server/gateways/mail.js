import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

const PERMANENT_CODES = { 'RCPT TO': [501, 550, 551, 553, 554, 556], DATA: [550] };
// Many servers wait for the recipient before they refuse the sender: 5.7.x is a matter of policy, and 5.1.7 and 5.1.8 are
// about the sender's address. The operator can mend those, and the mail must still be there when they have.
const ABOUT_THE_SENDER =
  /\b5\.(7\.\d+|1\.[78])\b|relay(ing)? (access |is )?(denied|not)|unable to relay|sender (address|verify)/i;

/** Whether an error of `send` says that this address will never take the mail. */
export const isRecipientRefused = ({ command, responseCode, response }) =>
  Boolean(PERMANENT_CODES[command]?.includes(responseCode)) && !ABOUT_THE_SENDER.test(response);

/** Sends through SMTP or, with none set, writes each mail to the data folder. */
export function createMailer({ smtpUrl, mailFrom, dataDir }, log) {
  const options = smtpUrl ? { url: smtpUrl, ...TIMEOUTS } : { streamTransport: true, buffer: true };
  const transport = nodemailer.createTransport(options, { from: mailFrom });

  async function keep(message) {
    const folder = path.join(dataDir, 'mail');
    const file = path.join(folder, `${Date.now()}-${randomUUID()}.eml`);
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    await fs.writeFile(`${file}.part`, message);
    await fs.rename(`${file}.part`, file);
    log.info({ file }, 'SMTP_URL is not set, so a mail was written to a file');
  }

  return {
    verify: () => transport.verify(),
    async send({ to, ...mail }) {
      const { message } = await transport.sendMail({ ...mail, to: { name: '', address: to } });
      if (!smtpUrl) await keep(message);
    },
  };
}
