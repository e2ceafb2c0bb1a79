import { indexById } from '../../domain/collections.js';
import { pinState } from '../../domain/pins.js';

const pinOf = (record, details) => ({
  id: record.id,
  lat: record.lat,
  lng: record.lng,
  state: pinState(record),
  ...details,
});

/** A pin for each site, and for each gauge that has a position of its own, given with the `level` to show. `route` is what a tap opens. */
export function pinsOf(sites, gauges) {
  const sitesById = indexById(sites);
  const placed = gauges.filter(({ lat, lng, siteId }) => lat != null && lng != null && sitesById.has(siteId));
  return [
    ...sites.map((site) => pinOf(site, { label: site.name, icon: 'business', route: ['Site', { siteId: site.id }] })),
    ...placed.map((gauge) =>
      pinOf(gauge, {
        label: gauge.label,
        icon: 'speedometer',
        route: ['Gauge', { gaugeId: gauge.id }],
        parent: sitesById.get(gauge.siteId),
      }),
    ),
  ];
}
