#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readConfig } from './config.js';
import { OperatorError } from './errors.js';

const USAGE = `Usage:
  hairline serve                run the server and the web app
  hairline backup FOLDER        write a backup, photos included, into a new folder; the server may keep running
  hairline restore FOLDER       restore a backup; stop the server first
      --replace                 overwrite a database that has accounts
      --current                 nothing has changed since the backup, so keep sessions, links and memberships
Settings are environment variables: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL and others.`;

const OPERANDS = { serve: 0, backup: 1, restore: 1 };
const OPTIONS = { replace: { type: 'boolean' }, current: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };

async function main() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, ...operands] = positionals;
  if (values.help) return console.log(USAGE);
  if (OPERANDS[command] !== operands.length) throw new OperatorError(USAGE);
  const { run } = await import(`./commands/${command}.js`);
  await run(readConfig(process.env), ...operands, values);
}

try {
  await main();
} catch (error) {
  if (!(error instanceof OperatorError || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS'))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
