import { distinct, indexById } from '../../../domain/collections.js';
import { labelAddress, labelsFileName } from '../../../domain/labels.js';
import { inWalkingOrder, isReadByHand } from '../../../domain/stops.js';
import { gaugesOnSites } from '../../data/gauges.js';
import { points } from '../../data/points.js';
import { zones } from '../../data/zones.js';
import { conflict } from '../../errors.js';

const DRAWING = new URL('./drawLabels.js', import.meta.url);
const { compare } = new Intl.Collator('en', { numeric: true });

const byZone = (a, b) => !a.zone - !b.zone || compare(a.zone, b.zone) || compare(a.label, b.label);

/** `{name, pdf}`: a QR label for each gauge or point of the site that is read by hand, in walking order. */
export async function labelSheet({ db, config, workers }, site, { paper }, sender) {
  const gauges = (await gaugesOnSites(db, [site.id])).filter(isReadByHand);
  const named = async (table, field) => indexById(await table.byIds(db, distinct(gauges, field)));
  const [pointsById, zonesById] = [await named(points, 'pointId'), await named(zones, 'zoneId')];
  const stops = gauges.map((gauge) => {
    const point = pointsById.get(gauge.pointId);
    const { id, label } = point ?? gauge;
    const address = labelAddress(config.publicUrl, { entity: point ? 'point' : 'gauge', id });
    return { id, label, address, zone: zonesById.get(gauge.zoneId)?.name ?? '', order: gauge.order };
  });
  if (stops.length === 0)
    throw conflict('This site has no gauge that is read by hand, so there are no labels to print.');

  const labels = inWalkingOrder([...indexById(stops).values()].sort(byZone));
  const pdf = await workers.run('documents', DRAWING, 'drawLabels', { siteName: site.name, labels, paper }, { sender });
  return { name: labelsFileName(site), pdf: Buffer.from(pdf) };
}
