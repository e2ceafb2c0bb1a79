import assert from 'node:assert/strict';
import { openDraft } from '../../../mobile/engine/drafts.js';
import { moveDraft, strandedDrafts } from '../../../mobile/engine/stranded.js';
import { JPEG, make, outcomeOf, pickGauge } from './work.js';

// Readings that are typed now and saved later, if at all. `phone.typed` maps a gauge's id to what its user left in its
// form, as `{value, photoCount}`. Each value is typed once only, so `world.typedAt` knows the true time of any draft.

const keyOf = (gaugeId) => `reading:${gaugeId}:new`;

async function openForm(phone, gaugeId) {
  const draft = openDraft(phone.account, keyOf(gaugeId));
  await draft.load();
  return draft;
}

const contentOf = ({ values, photos }) => ({ value: values.value, photoCount: photos.length });

export async function typeReading(world, phone) {
  const gauge = pickGauge(world, phone);
  if (!gauge) return;
  const draft = await openForm(phone, gauge.id);
  const value = (world.typedAt.size + 1) / 100;
  world.typedAt.set(value, world.server.now());
  phone.typed.delete(gauge.id);
  const outcome = await outcomeOf(phone, async () => {
    await draft.setValues({ value, typedStamp: { moment: phone.account.now(), anchor: phone.account.anchor } });
    if (world.random.chance(30)) await draft.addPhoto(phone.takePhoto(JPEG));
  });
  if (outcome === 'saved' && !draft.getState().error) phone.typed.set(gauge.id, contentOf(draft.getState()));
}

async function pickForm(world, phone) {
  const keys = await phone.account.db.drafts.keys();
  const gauge = world.random.pick(phone.all('gauge').filter(({ id }) => keys.includes(keyOf(id))));
  if (!gauge) return {};
  const draft = await openForm(phone, gauge.id);
  const typed = phone.typed.get(gauge.id);
  if (typed) assert.deepEqual(contentOf(draft.getState()), typed, `a form of ${phone.name} has changed by itself`);
  phone.typed.delete(gauge.id);
  return { draft, gaugeId: gauge.id };
}

export async function saveDraft(world, phone) {
  const { draft, gaugeId } = await pickForm(world, phone);
  if (!draft) return;
  const { id, values, photos } = draft.getState();
  // A kill or a full disk can leave a draft behind its save.
  if (!world.made.has(id) || world.made.get(id).outcome === 'failed') {
    world.note(phone, 'saves a draft');
    const write = { entity: 'reading', id, fields: { gaugeId, value: values.value }, photos, stamp: values.typedStamp };
    if ((await make(world, phone, gaugeId, write, world.typedAt.get(values.value))) !== 'saved') return;
  }
  await (await openForm(phone, gaugeId)).clear();
}

export const cancelDraft = async (world, phone) => (await pickForm(world, phone)).draft?.discard();

export async function rescueDraft(world, phone) {
  const [stranded] = await strandedDrafts(phone.account);
  const gauge = pickGauge(world, phone);
  if (!stranded || !gauge) return;
  world.note(phone, 'moves a stranded draft');
  const outcome = await outcomeOf(phone, () => moveDraft(phone.account, stranded.key, stranded.gaugeId, gauge.id));
  if (outcome !== 'failed') phone.typed.delete(stranded.gaugeId);
  if (outcome === 'saved') phone.typed.set(gauge.id, contentOf(stranded));
}

/** Every form is as it was left, and is offered on the Sync screen if its gauge has gone. */
export async function checkDrafts(phone) {
  const stranded = await strandedDrafts(phone.account);
  for (const [gaugeId, typed] of phone.typed) {
    const shown = phone.gauge(gaugeId)
      ? (await openForm(phone, gaugeId)).getState()
      : stranded.find((draft) => draft.gaugeId === gaugeId);
    assert.deepEqual(shown && contentOf(shown), typed, `a draft of ${phone.name} is lost`);
  }
}
