import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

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
