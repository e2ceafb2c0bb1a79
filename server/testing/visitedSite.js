import { randomUUID } from 'node:crypto';
import { SAMPLE_GAUGE } from '../../domain/fixtures/samples.js';
import { MAX_CHANGES_PER_SYNC } from '../../domain/limits.js';
import { DAY, toIso } from '../../domain/time.js';
import { formOf } from './client.js';
import { plainJpeg } from './images.js';
import { succeeds } from './sharing.js';

/**
 * A site that is ready for a visit, as `{siteId, gauges}`. "Pier 1" and the rest are pinned on a plan, each with a location
 * photo and so many weekly `readings` of 1 mm, the last with a photo. The second half are indoors.
 */
export async function createVisitedSite(owner, { count, readings = 1 }) {
  const { id: siteId } = await owner.createSite();
  const file = await plainJpeg(800, 600);
  const plan = await succeeds(owner.post(`/sites/${siteId}/plans`, formOf({ name: 'Ground floor', file })));
  const level = { level: 'red', type: 'crack', series: 'movement', op: 'absGt', value: 1, recipients: [] };
  await owner.create('trigger', { siteId, ...level, action: 'Ring the engineer.' });

  const ids = Array.from({ length: count }, () => randomUUID());
  const changes = ids.flatMap((gaugeId, index) => [
    owner.change('gauge', gaugeId, {
      ...{ ...SAMPLE_GAUGE, siteId, label: `Pier ${index + 1}`, indoor: index >= count / 2 },
      directions: 'Left of the window, at head height',
      pin: { planId: plan.id, x: 0.1 + 0.16 * (index % 6), y: 0.1 + (0.8 * index) / count },
    }),
    ...Array.from({ length: readings }, (_, week) =>
      owner.change('reading', randomUUID(), {
        gaugeId,
        value: 1,
        takenAt: toIso(Date.now() - (readings - week) * 7 * DAY),
      }),
    ),
  ]);
  while (changes.length > 0) await owner.sync(changes.splice(0, MAX_CHANGES_PER_SYNC));

  const gauges = ids.map((id) => owner.records.get(id));
  for (const { id, latest } of gauges) {
    await succeeds(owner.post(`/gauges/${id}/location-photo`, formOf({ file })));
    await succeeds(owner.uploadPhoto(latest, file));
  }
  return { siteId, gauges };
}
