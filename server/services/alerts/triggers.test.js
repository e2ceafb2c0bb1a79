import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { HOUR, toIso } from '../../../domain/time.js';
import { startTestServer } from '../../testing/server.js';
import { watchedGauge } from './fixtures/watchedGauge.js';

let server, owner, siteId;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
beforeEach(async () => (siteId = (await owner.createSite()).id));
after(() => server.close());

const triggerFields = (fields) => ({
  ...{ siteId, level: 'amber', type: 'crack', series: 'raw', op: 'absGt', value: 1, recipients: [] },
  ...fields,
});
const addTrigger = (fields) => owner.create('trigger', triggerFields(fields));
const levelOf = ({ gauge }) => owner.records.get(gauge.id).level;

async function gaugeAt(value, fields) {
  const g = await watchedGauge(owner, null, { siteId, ...fields });
  await g.add([1, value]);
  return g;
}

test('one edit changes the limit for 30 gauges, and their alerts share one mail', async () => {
  const trigger = await addTrigger({ value: 5, recipients: ['client@example.org'], action: 'Read daily' });
  const all = [];
  for (let index = 0; index < 30; index++) all.push(await gaugeAt(2));
  assert.deepEqual(new Set(all.map(levelOf)), new Set(['green']));
  await owner.edit('trigger', trigger.id, { value: 1.5 });
  assert.deepEqual(new Set(all.map(levelOf)), new Set(['amber']));
  const { level, action, thresholdId, code } = all[0].alerts()[0];
  assert.deepEqual([level, action, thresholdId, code], ['amber', 'Read daily', trigger.id, 'limit_crossed']);
  const subjects = (await server.mails('client@example.org')).map(({ subject }) => subject);
  assert.deepEqual(subjects, ['[Amber] 30 alerts at Mill house']);
});

test('the level follows the latest reading, acknowledged or not, and each gauge has runs of its own', async () => {
  await addTrigger();
  await addTrigger({ level: 'red', value: 2 });
  const [g, other] = [await gaugeAt(1.5), await gaugeAt(1.5)];
  await g.add([2, 2.5]);
  for (const { id } of g.alerts()) await owner.edit('alert', id, { acknowledgedBy: owner.user.id });
  await g.add([0, 0]);
  assert.deepEqual([levelOf(g), levelOf(other)], ['red', 'amber']);
  await g.add([3, 0]);
  assert.equal(levelOf(g), 'green');
  await other.add([4, 1.6]);
  await g.remove(3);
  assert.deepEqual([levelOf(g), g.standing(), other.standing()], ['red', [1.5, 2.5], [1.5]]);
});

test("a gauge's own threshold is red unless it says otherwise, and counts beside the triggers", async () => {
  await addTrigger();
  const g = await gaugeAt(1.5);
  assert.equal((await g.addRule({ value: 1.2 })).level, 'red');
  assert.equal(levelOf(g), 'red');
  await owner.remove('threshold', g.ruleId);
  assert.equal(levelOf(g), 'amber');
});

test('three studs are judged by their opening and shear, and not by the distances between them', async () => {
  await addTrigger({ series: 'movement' });
  const { id: pointId } = await owner.create('point', { siteId, label: 'Gable', layout: 'three-stud' });
  // C moves 2 mm straight away from AB, which lengthens both AC and BC by more than the limit.
  for (const [axis, zero, value] of [
    ['ab', 60, 0],
    ['ac', 80, 2],
    ['bc', 100, 1.607],
  ]) {
    await (await gaugeAt(0, { pointId, axis, zero })).add([2, value]);
  }
  const own = (entity) => owner.all(entity).filter((record) => record.siteId === siteId);
  const levels = Object.fromEntries(own('gauge').map(({ axis, level }) => [axis, level]));
  assert.deepEqual(levels, { ab: null, ac: null, bc: null, opening: 'amber', shear: 'green' });
  assert.equal(own('alert').length, 1);
});

test('a gauge that no rule can judge has no level', async () => {
  const trigger = await addTrigger({ series: 'compensated' });
  const [crack, tilt] = [await gaugeAt(0), await gaugeAt(3, { type: 'tilt', unit: 'deg' })];
  assert.deepEqual([levelOf(crack), levelOf(tilt)], [null, null]);
  await crack.correct(1, { tempC: 20 });
  assert.equal(levelOf(crack), 'green');
  await owner.edit('trigger', trigger.id, { enabled: false });
  assert.equal(levelOf(crack), null);
});

test("a zone's trigger follows gauges in and out, and goes with its zone", async () => {
  const { id: zoneId } = await owner.create('zone', { siteId, name: 'Cellar' });
  const trigger = await addTrigger({ zoneId });
  const [inside, outside] = [await gaugeAt(2, { zoneId }), await gaugeAt(2)];
  assert.deepEqual([levelOf(inside), levelOf(outside), outside.standing()], ['amber', null, []]);
  await owner.edit('gauge', outside.gauge.id, { zoneId });
  await owner.edit('gauge', inside.gauge.id, { zoneId: null });
  assert.deepEqual([levelOf(inside), levelOf(outside), outside.standing()], [null, 'amber', [2]]);

  await inside.add([2, 0], [3, 3]);
  await owner.edit('gauge', inside.gauge.id, { zoneId });
  assert.deepEqual(inside.standing(), [2, 3]);

  await owner.remove('zone', zoneId);
  assert.deepEqual([owner.records.get(trigger.id).deleted, levelOf(inside)], [true, null]);
  const late = await owner.attempt('trigger', randomUUID(), triggerFields({ zoneId }));
  assert.deepEqual(late.error.fields, { zoneId: 'This zone was deleted' });
});

test('a trigger passes over archived gauges, and raising it to red alerts again', async () => {
  const [active, archived] = [await gaugeAt(2), await gaugeAt(2)];
  await owner.edit('gauge', archived.gauge.id, { status: 'archived' });
  await owner.edit('trigger', (await addTrigger()).id, { level: 'red' });
  assert.deepEqual([active.alerts().map(({ level }) => level), archived.alerts()], [['amber', 'red'], []]);
});

test('an acknowledgement keeps who, when and the note, and a later one cannot replace them', async () => {
  await addTrigger();
  const [{ id }] = (await gaugeAt(2)).alerts();
  const member = await server.addMember(siteId);
  const at = toIso(server.now() - HOUR);
  await member.edit('alert', id, { acknowledgedBy: member.user.id, note: 'Propped' }, { at });
  await member.edit('alert', id, { note: 'Propped the lintel' });
  await owner.edit('alert', id, { acknowledgedBy: owner.user.id });
  const second = await owner.attempt('alert', id, { acknowledgedBy: owner.user.id, note: 'Nothing to do' });
  assert.match(second.error.message, /acknowledged this alert first/);
  const { acknowledgedBy, acknowledgedAt, note } = await owner.fresh(id);
  assert.deepEqual([acknowledgedBy, acknowledgedAt, note], [member.user.id, at, 'Propped the lintel']);
});
