#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readConfig } from './config.js';
import { isDiskFull, OperatorError } from './errors.js';

const USAGE = `Usage:
  hairline serve                run the server and the web app
  hairline check                try all that is set, and say how to turn on what is not
  hairline users                list the accounts
  hairline users ACTION EMAIL   add, disable, enable or delete one
  hairline backup FOLDER        write a backup, photos included, into a new folder; the server may keep running
      --keep COUNT              add a dated backup to FOLDER instead, and keep the newest COUNT
  hairline restore FOLDER       restore a backup; stop the server first
      --replace                 overwrite a database that has accounts
      --current                 nothing has changed since the backup, so keep sessions, links and memberships
Settings are environment variables: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL and others.`;

const OPERAND_COUNTS = new Map(Object.entries({ serve: [0], check: [0], users: [0, 2], backup: [1], restore: [1] }));
const OPTIONS = {
  keep: { type: 'string' },
  replace: { type: 'boolean' },
  current: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

async function main() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, ...operands] = positionals;
  if (values.help) return console.log(USAGE);
  if (!OPERAND_COUNTS.get(command)?.includes(operands.length)) throw new OperatorError(USAGE);
  const { run } = await import(`./commands/${command}.js`);
  await run(readConfig(process.env), operands, values);
}

try {
  await main();
} catch (error) {
  const isPlain = error instanceof OperatorError || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS');
  if (isDiskFull(error)) console.error(`The disk is full (${error.message}). Free some space, and try again.`);
  else if (isPlain) console.error(error.message);
  else if (error.name === 'SqliteError') console.error(`The database failed (${error.message}). Check its disk.`);
  else throw error;
  // A start that failed half-way may have left connections open.
  process.exit(1);
}
