import { DAY, HOUR, MINUTE } from '../../../domain/time.js';
import { membership } from '../../../server/data/members.js';
import { sites } from '../../../server/data/sites.js';
import { backUp, join, leave } from '../support/scene.js';
import { answer, jsonAnswer, noAnswer, portalPage } from '../support/network.js';

// What goes wrong. Each function takes `(world, phone)`.

export const WRONG_CLOCKS = [DAY, -DAY, 3 * HOUR, -3 * HOUR, -400 * DAY];

// Longer than any timeout of the app.
const LONGEST_DELAY = 4 * MINUTE;

/** Answers as if the feed were long, and the effects of this request were on a later page. */
async function deferEffects(request, send) {
  const reply = await send(request);
  if (reply.status !== 200 || !request.url.endsWith('/sync')) return reply;
  const page = JSON.parse(reply.body);
  // The server never puts off the loss of a site.
  if (page.records.some(({ entity, deleted }) => entity === 'site' && deleted)) return reply;
  const { cursor } = JSON.parse(request.body);
  return jsonAnswer({ ...page, records: [], cursor, more: true, remaining: 1 });
}

/** Makes this phone's requests unreliable. `meanwhile` runs between a request and its reply. */
export function troubleNetwork(world, phone, meanwhile) {
  let repeat = null;
  const faults = {
    'a request is dropped': noAnswer,
    'a reply is dropped': (request, send) => send(request).then(noAnswer),
    'a request is doubled': async (request, send) => (await Promise.all([send(request), send(request)]))[1],
    'a request is repeated later': (request, send) => {
      repeat = { request, at: world.server.now() };
      return send(request);
    },
    'a captive portal answers': portalPage,
    'a proxy fails after the commit': (request, send) =>
      send(request).then(() => answer(502, 'text/html', 'Bad gateway')),
    'effects come on a later page': deferEffects,
    'work goes on during a request': (request, send) => send(request).finally(meanwhile),
  };

  phone.intercept = async (request, send) => {
    const earlier = repeat;
    repeat = null;
    const fault = world.random.chance(25) && world.random.pick(Object.keys(faults));
    if (fault) world.note(phone, fault);
    try {
      return await (fault ? faults[fault](request, send) : send(request));
    } finally {
      if (earlier && world.server.now() - earlier.at < LONGEST_DELAY) await send(earlier.request);
    }
  };
}

export function killSoon(world, phone) {
  let steps = world.random.below(world.random.pick([4, 12, 30]));
  phone.onStorage = (operation) => {
    if ((operation !== 'write' && operation !== 'remove') || steps-- > 0) return;
    world.note(phone, 'is killed between two writes');
    phone.onStorage = () => {};
    phone.kill();
  };
}

export function fillDisk(world, phone) {
  let room = world.random.below(12);
  let failures = 1 + world.random.below(4);
  phone.onStorage = (operation) => {
    if (operation !== 'write' || room-- > 0) return;
    world.note(phone, 'finds the disk full');
    if (--failures === 0) phone.onStorage = () => {};
    throw new Error('No space left on device');
  };
}

export const restartApp = (world, phone) => phone.kill();

export function setClock({ random }, phone) {
  phone.clockOut = phone.clockOut === 0 ? random.pick(WRONG_CLOCKS) : 0;
  phone.clockChanges += 1;
}

export function sleep({ server, random }, phone) {
  const time = (10 + random.below(100)) * MINUTE;
  server.skip(time);
  phone.slept += time;
}

export async function expireSession({ server }, phone) {
  const headers = { authorization: `Bearer ${phone.account.token}` };
  await phone.send({ method: 'POST', url: `${server.url}/auth/logout`, headers });
}

async function pickSite({ server, owner, random }) {
  const owned = await sites.whereAny(server.app.db, 'ownerId', [owner.id]);
  return random.pick(owned.filter(({ deletedAt }) => deletedAt === null).sort((a, b) => (a.id < b.id ? -1 : 1)));
}

export const joinSite = async (world) => join(world.server, await pickSite(world), world.colleague);

export async function leaveSite(world) {
  const { server, colleague } = world;
  const site = await pickSite(world);
  if ((await membership(server.app.db, site.id, colleague.id))?.deletedAt === null)
    await leave(server, site, colleague);
}

export async function takeBackup(world) {
  await world.backup?.remove();
  world.backup = await backUp(world.server);
}

export const restoreBackup = (world) => world.backup.restore({ current: world.random.chance(50) });
