import { email as emailSchema } from '../../domain/schemas/fields.js';
import { toIso } from '../../domain/time.js';
import { openApp } from '../app.js';
import { OperatorError, Refusal } from '../errors.js';
import { addUser, deleteUser, listUsers, setDisabled } from '../services/accounts/administration.js';

/** Each does its work, and gives what to print. */
const ACTIONS = {
  add: async (app, email) =>
    `Added ${email}. They can change their name and password in Settings.\nPassword: ${await addUser(app, email)}`,
  disable: (app, email) => setDisabled(app, email, true).then(() => `${email} is signed out, and cannot sign in.`),
  enable: (app, email) => setDisabled(app, email, false).then(() => `${email} can sign in.`),
  delete: (app, email) => deleteUser(app, email).then(() => `Deleted ${email}, with the sites that it owned.`),
};

const dayOf = (time) => toIso(time)?.slice(0, 10) ?? '-';

function stateOf({ disabledAt, emailConfirmedAt }) {
  if (disabledAt) return 'disabled';
  return emailConfirmedAt ? 'active' : 'unconfirmed';
}

async function list(app) {
  const users = await listUsers(app);
  const { databaseUrl, dataDir } = app.config;
  if (users.length === 0) return `There are no accounts ${databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`}.`;
  const rows = [
    ['E-mail', 'State', 'Sites', 'Created', 'Last used', 'Name'],
    ...users.map((user) => [
      user.email,
      stateOf(user),
      String(user.siteCount),
      dayOf(user.createdAt),
      dayOf(user.lastUsedAt),
      // A terminal would obey control characters in a name.
      user.displayName.replace(/\p{C}/gu, ' '),
    ]),
  ];
  const widths = rows[0].map((_, column) => rows.reduce((widest, row) => Math.max(widest, row[column].length), 0));
  return rows
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] + 2))
        .join('')
        .trimEnd(),
    )
    .join('\n');
}

function chooseTask(action, address) {
  if (action === undefined) return list;
  if (!Object.hasOwn(ACTIONS, action)) throw new OperatorError(`Choose from ${Object.keys(ACTIONS).join(', ')}.`);
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new OperatorError(`${address} is not an e-mail address.`);
  return (app) => ACTIONS[action](app, email);
}

export async function run(config, operands) {
  const task = chooseTask(...operands);
  const app = await openApp(config);
  try {
    console.log(await task(app));
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(`Refused, as it would be in the app: ${error.message}`) : error;
  } finally {
    await app.close();
  }
}
