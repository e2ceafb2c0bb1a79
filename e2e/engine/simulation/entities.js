import { ENTITIES, entitiesWhere } from '../../../domain/sync/entities.js';
import { JPEG, make, outcomeOf, pickGauge, remove, someReferences } from './work.js';

// Work on every entity that work.js has no steps for, from its entry in the table. A new entity joins by itself.

const OTHERS = entitiesWhere(
  ({ writers, storage, plural }) => writers.create.length > 0 && storage === 'site' && plural !== 'gauges',
);

const pickOther = ({ random }, phone) => random.pick(OTHERS.flatMap((entity) => phone.all(entity)));

export async function addOther(world, phone) {
  const entity = world.random.pick(OTHERS);
  const { parent, example, file } = ENTITIES[entity];
  const on = parent === 'gauge' ? pickGauge(world, phone) : world.random.pick(phone.all('site'));
  if (!on) return;
  const fields = { ...example, [`${parent}Id`]: on.id, ...someReferences(world, phone, entity, on.siteId ?? on.id) };
  const outcome = await make(world, phone, on.id, { entity, fields, file: file && phone.takePhoto(JPEG) });
  if (outcome === 'saved') world.note(phone, `has made a ${entity}`);
}

export async function editOther(world, phone) {
  const record = pickOther(world, phone);
  const name = ['name', 'label', 'text', 'note', 'action'].find((each) => each in (record ?? {}));
  if (name) await outcomeOf(phone, () => phone.save(record.entity, { [name]: world.random.uuid() }, record.id));
}

export async function deleteOther(world, phone) {
  const record = pickOther(world, phone);
  await remove(world, phone, record?.entity, record);
}

export async function skipGauge(world, phone) {
  const gauge = pickGauge(world, phone);
  const visit = world.random.pick(phone.all('visit').filter(({ siteId }) => siteId === gauge?.siteId));
  if (!visit) return;
  const skipped = [...visit.skipped, { gaugeId: gauge.id, reason: 'No access' }];
  await outcomeOf(phone, () => phone.save('visit', { skipped }, visit.id));
}
