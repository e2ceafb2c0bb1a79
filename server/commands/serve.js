import { serve } from '../serve.js';

export async function run(config) {
  const { app, url, close } = await serve(config);
  if (!config.smtpUrl) app.log.info('SMTP_URL is not set: mail is written to mail/ in the data folder');
  app.log.info({ url, dataDir: config.dataDir }, `Hairline is ready at ${app.config.publicUrl}`);
  if (process.stdout.isTTY) console.log(`\n  Open ${app.config.publicUrl}\n`);

  // Ctrl-C under npm arrives twice, from the terminal and from npm.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => app.log.info('Hairline has stopped'))));
  }
}
