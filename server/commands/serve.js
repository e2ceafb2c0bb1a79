import QRCode from 'qrcode';
import { isLoopback } from '../../domain/links.js';
import { serve } from '../serve.js';

/** Where to open the app, with a code to scan if a phone can reach it. */
export async function greeting(publicUrl) {
  if (isLoopback(publicUrl)) return `\n  Open ${publicUrl}\n  For a phone, serve it over HTTPS and set PUBLIC_URL.\n`;
  const code = await QRCode.toString(`${publicUrl}/app/`, { type: 'terminal', small: true });
  const limits = publicUrl.startsWith('https:')
    ? ''
    : '  Without HTTPS, a browser allows no offline start, camera read or position.\n';
  return `\n${code}\n  Open ${publicUrl}, or scan the code with a phone.\n${limits}`;
}

export async function run(config) {
  const { app, url, close } = await serve(config);
  if (!config.smtpUrl) app.log.info('SMTP_URL is not set: mail is written to mail/ in the data folder');
  app.log.info({ url, dataDir: config.dataDir }, `Hairline is ready at ${app.config.publicUrl}`);
  if (process.stdout.isTTY) console.log(await greeting(app.config.publicUrl));

  // Ctrl-C under npm arrives twice, from the terminal and from npm.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => app.log.info('Hairline has stopped'))));
  }
}
