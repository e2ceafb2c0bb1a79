import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE, toMs } from '../../domain/time.js';
import { confirmTime } from '../../mobile/engine/queue/repairs.js';
import { startTestServer } from '../../server/testing/server.js';
import { openPhone } from './support/phone.js';
import { openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());

const assertNear = (time, expected) => assert.ok(Math.abs(toMs(time) - expected) < MINUTE, `${time} is out`);

async function twoPhones(t) {
  const scene = await openScene(server, t);
  const { owner, phone, gaugeId } = scene;
  const reading = await owner.createReading({ id: gaugeId });
  const tablet = await openPhone(server, owner.user);
  await phone.sync();
  return {
    ...scene,
    tablet,
    reading,
    async edit(device, fields) {
      server.skip(HOUR);
      await device.save('reading', { gaugeId, ...fields }, reading.id);
    },
    /** Syncs in this order, and gives the reading as both then show it. */
    async settle(first, second) {
      for (const device of [first, second, first]) await device.sync();
      assert.deepEqual(await first.readings(gaugeId), await second.readings(gaugeId));
      return (await first.readings(gaugeId))[0];
    },
  };
}

test('two devices edit different fields of one reading offline, and both edits survive', async (t) => {
  const { phone, tablet, edit, settle } = await twoPhones(t);
  await edit(phone, { value: 0.5, tempC: 30 });
  await edit(tablet, { tempC: null, comment: 'Paint is flaking' });
  const { tempC, comment, compensatedValue } = await settle(phone, tablet);
  assert.deepEqual([tempC, comment, compensatedValue], [30, 'Paint is flaking', 0.488]);
});

test('the later edit of a field wins, though it arrives first and the other phone is a day ahead', async (t) => {
  const { phone, tablet, edit, settle } = await twoPhones(t);
  phone.clockOut = DAY;
  await edit(phone, { value: 1 });
  await edit(tablet, { value: 2 });
  assert.equal((await settle(tablet, phone)).value, 2);
});

test('one device’s edits apply in their order, though its clock went back between them', async (t) => {
  const { phone, tablet, edit, settle } = await twoPhones(t);
  await edit(phone, { value: 1 });
  phone.clockOut = -DAY;
  await phone.start();
  await edit(phone, { value: 2 });
  assert.equal((await settle(phone, tablet)).value, 2);
});

test('a delete beats a later edit, whose author is told', async (t) => {
  const { phone, tablet, reading, edit, settle } = await twoPhones(t);
  await phone.remove('reading', reading);
  await edit(tablet, { value: 2 });
  assert.equal(await settle(phone, tablet), undefined);
  assert.deepEqual(
    tablet.lists.refused.map(({ missing, fields }) => [missing, fields.value]),
    [['reading', 2]],
  );
});

for (const [name, out] of Object.entries({ ahead: DAY, behind: -DAY })) {
  test(`a reading gets its true time from a phone that is a day ${name}, or is put right while it waits`, async (t) => {
    const { phone, gaugeId, onServer } = await openScene(server, t);
    for (const outAtSync of [0, out]) {
      phone.clockOut = out;
      const takenAt = server.now();
      await phone.save('reading', { gaugeId, value: 1 });
      server.skip(3 * HOUR);
      phone.clockOut = outAtSync;
      await phone.sync();
      assertNear((await onServer())[0].takenAt, takenAt);
    }
  });
}

test('if the clock is put right across a restart, the user confirms the time, and other changes go on', async (t) => {
  const { phone, gaugeId, onServer } = await openScene(server, t);
  phone.clockOut = -DAY;
  await phone.sync();
  server.skip(3 * DAY);
  await phone.start();
  const takenAt = server.now();
  await phone.save('reading', { gaugeId, value: 1 });
  phone.clockOut = 0;
  server.skip(HOUR);
  await phone.start();
  await phone.save('reading', { gaugeId, value: 2 });
  await phone.sync();
  assert.deepEqual(
    (await onServer()).map(({ value }) => value),
    [2],
  );

  const [asked] = phone.lists.timesToConfirm;
  await assert.rejects(confirmTime(phone.account, asked.id, new Date(takenAt + DAY).toISOString()), /future/);
  await confirmTime(phone.account, asked.id, new Date(takenAt).toISOString());
  await phone.sync();
  assertNear((await onServer())[1].takenAt, takenAt);
});
