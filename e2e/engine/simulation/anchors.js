import assert from 'node:assert/strict';
import { chosenBaseline } from '../../../domain/baseline.js';
import { NO_CALIBRATION } from '../../../domain/calibration.js';
import { redatedReplacement, replacementWrites } from '../../../domain/replacementEntry.js';
import { toIso, toMs } from '../../../domain/time.js';
import { saveMany } from '../../../mobile/engine/queue/save.js';
import { restoreMissing } from '../../../mobile/engine/stranded.js';
import { make, outcomeOf, pickGauge, remove } from './work.js';

// What movement is measured from: the baseline and the replacements. One gauge, `world.still`, spans a crack that never
// moves. Each instrument fitted there shows a figure of its own for ever, so any movement on it is false.

const FIGURES = [10, 3, -20, 30];

const stillGauge = (world, phone) => phone.gauge(world.still.gaugeId);
const figureNow = ({ still }) => FIGURES[still.replacedAt.length];

export async function readStillCrack(world, phone) {
  const gauge = stillGauge(world, phone);
  if (!gauge) return;
  // The user gives the true time, which a wrong clock may refuse. A wrong one would put it on another instrument.
  const fields = { gaugeId: gauge.id, value: figureNow(world), takenAt: toIso(world.server.now()) };
  await make(world, phone, gauge.id, { entity: 'reading', fields });
}

/** Whether the replacement was stored. After a kill, its user looks. */
async function enterReplacement(world, phone, closing, opening) {
  const { random, server } = world;
  const readings = await phone.readings(world.still.gaugeId);
  const at = server.now();
  const entry = { closing, opening, calibration: NO_CALIBRATION, takenAt: toIso(at) };
  const writes = replacementWrites(stillGauge(world, phone), readings, entry, [random.uuid(), random.uuid()]);
  await outcomeOf(phone, () => saveMany(phone.account, writes, { whole: true }));
  if (!phone.alive) await phone.start();
  const isStored = phone.state.queue.some(({ recordId }) => recordId === writes.at(-1).id);
  for (const { entity, id, fields } of writes.filter(({ entity }) => entity === 'reading')) {
    world.made.set(id, { entity, phone, outcome: isStored ? 'saved' : 'failed', parentId: fields.gaugeId });
  }
  return isStored;
}

export async function replaceGauge(world, phone) {
  const { replacedAt } = world.still;
  const next = FIGURES[replacedAt.length + 1];
  if (!stillGauge(world, phone) || next === undefined) return;
  const at = world.server.now();
  if (!(await enterReplacement(world, phone, world.random.chance(75) ? figureNow(world) : null, next))) return;
  world.note(phone, 'has replaced a gauge');
  replacedAt.push(at);
}

/** A colleague who was there enters the last replacement too, on a device that has not heard of it. */
export async function repeatReplacement(world, phone) {
  const { replacedAt } = world.still;
  const known = stillGauge(world, phone)?.replacements;
  if (!known || replacedAt.length === 0 || known.some(({ at }) => toMs(at) >= replacedAt.at(-1))) return;
  const closing = world.random.chance(75) ? FIGURES[replacedAt.length - 1] : null;
  if (await enterReplacement(world, phone, closing, figureNow(world))) world.note(phone, 'has repeated a replacement');
}

export async function redateReplacement(world, phone) {
  const readings = await phone.readings(world.still.gaugeId);
  const gauge = stillGauge(world, phone);
  const { openingId: id, at } = world.random.pick(gauge?.replacements ?? []) ?? {};
  if (!readings.some((reading) => reading.id === id)) return;
  const takenAt = toIso(toMs(at) + 5000);
  const { writes } = redatedReplacement(gauge, readings, { id, takenAt });
  await outcomeOf(phone, () => saveMany(phone.account, writes, { whole: true }));
}

export async function deleteStillReading(world, phone) {
  await remove(world, phone, 'reading', world.random.pick(await phone.readings(world.still.gaugeId)));
}

const pickAnyGauge = (world, phone) => (world.random.chance(50) ? stillGauge(world, phone) : pickGauge(world, phone));

export async function deleteFirstReading(world, phone) {
  const gauge = pickAnyGauge(world, phone);
  if (gauge) await remove(world, phone, 'reading', (await phone.readings(gauge.id)).at(-1));
}

export async function restoreReading(world, phone) {
  const deletion = world.random.pick(world.deletions.filter(({ id }) => world.made.get(id)?.entity === 'reading'));
  const gauge = deletion && phone.gauge(world.made.get(deletion.id).parentId);
  if (!gauge) return;
  const missing = { missing: 'reading', siteId: gauge.siteId, readingId: deletion.id };
  await outcomeOf(phone, () => restoreMissing(phone.account, missing));
  for (const each of world.deletions) if (each.id === deletion.id) each.outcome = 'unknown';
}

export async function chooseBaseline(world, phone) {
  const gauge = pickAnyGauge(world, phone);
  const reading = gauge && world.random.pick(await phone.readings(gauge.id));
  if (reading) await outcomeOf(phone, () => phone.save('gauge', { baseline: chosenBaseline(reading) }, gauge.id));
}

function checkBaseline({ id, baseline, baselineReadingId }, readings) {
  const source = readings.find((reading) => reading.id === (baselineReadingId ?? baseline?.readingId));
  if (source) return assert.equal(baseline.value, source.value, `the baseline of ${id} has left its reading behind`);
  // A chosen baseline outlives its reading.
  assert.ok(baseline ? baseline.readingId : readings.length === 0, `the baseline of ${id} is none of its readings`);
}

/** `held` is what the server has, and `phone` agrees with it. */
export async function checkAnchors(world, phone, held) {
  const records = [...held.values()];
  for (const gauge of records.filter(({ entity }) => entity === 'gauge')) {
    checkBaseline(
      gauge,
      records.filter(({ entity, gaugeId }) => entity === 'reading' && gaugeId === gauge.id),
    );
  }
  const readings = await phone.readings(world.still.gaugeId);
  const { baseline, replacements } = stillGauge(world, phone);
  const history = readings.map(({ id, takenAt, value, movement }) => `${id} ${takenAt} ${value} moved ${movement}`);
  const evidence = JSON.stringify({ baseline, replacements, history }, null, 1);
  assert.ok(
    readings.every(({ movement }) => movement === 0),
    `a crack that is still has moved\n${evidence}`,
  );
}
