import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { users } from '../../../server/data/users.js';
import { PASSWORD } from '../../../server/testing/client.js';
import { join } from '../support/scene.js';
import { inProcess } from '../support/network.js';
import { openPhone } from '../support/phone.js';
import { WRONG_CLOCKS } from './faults.js';
import { createRandom } from './random.js';

// A hash carries its own cost, so signing in is the real call and takes no time.
const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });

const describe = ({ action, entity, recordId, state }) => `${action} ${entity} ${recordId.slice(0, 4)} ${state}`;

async function addUser(server, displayName) {
  const id = randomUUID();
  const user = { id, email: `${id}@example.org`, displayName };
  await users.insert(server.app.db, [users.build({ ...user, passwordHash, createdAt: server.now() })]);
  return user;
}

/** An owner with two devices and a colleague with one, on a site with two gauges. */
export async function createWorld(server, seed, { sabotage, log }) {
  const random = createRandom(seed);
  const [owner, colleague] = [await addUser(server, 'Owner'), await addUser(server, 'Colleague')];
  const phones = [];
  for (const [name, user] of Object.entries({ phone: owner, tablet: owner, colleague })) {
    const phone = await openPhone(server, user, { send: inProcess(server), newId: random.uuid, sabotage });
    phones.push(
      Object.assign(phone, {
        name,
        user,
        typed: new Map(),
        clockChanges: 0,
        clockOut: random.chance(25) ? random.pick(WRONG_CLOCKS) : 0,
      }),
    );
  }
  const { siteId } = phones[0].gauge(await phones[0].addGauge());
  const stillId = await phones[0].addGauge({ siteId });
  await phones[0].sync();
  await join(server, phones[0].all('site')[0], colleague);
  for (const phone of phones) await phone.sync();

  const tally = {};
  return {
    server,
    random,
    phones,
    owner,
    colleague,
    backup: null,
    /** The gauge on a crack that never moves, and the true times of its replacements. */
    still: { gaugeId: stillId, replacedAt: [] },
    /** A value in a draft → when it was typed. */
    typedAt: new Map(),
    /** How often each thing happened. */
    tally,
    note(phone, what) {
      tally[what] = (tally[what] ?? 0) + 1;
      log?.(`${phone?.name ?? 'server'}: ${what}`.padEnd(48), phone?.state.queue.map(describe).join(' | ') ?? '');
    },

    // What the users were told, against which the end is checked. An outcome is saved, failed, or unknown (killed).
    /** Id → `{entity, phone, outcome, parentId, goesWith, at}`. */
    made: new Map(),
    /** `{id, phone, outcome}`. */
    deletions: [],
    /** `{readingId, text, phone, outcome}`, in their true order. */
    comments: [],
  };
}
