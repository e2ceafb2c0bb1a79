import { indexById } from '../../domain/collections.js';
import { LEVELS } from '../../domain/levels.js';

const atLevel = (key) => ({
  ...LEVELS[key],
  name: LEVELS[key].name.toLowerCase(),
  applies: ({ level }) => level === key,
});

/** Most urgent first. A group of pins takes the first state that any of them has. */
const PIN_STATES = [
  ...['red', 'amber'].map(atLevel),
  { name: 'open alert', tone: 'danger', icon: 'alert', applies: ({ openAlerts }) => openAlerts > 0 },
  { name: 'awaiting approval', tone: 'warning', icon: 'hourglass', applies: ({ pendingCount }) => pendingCount > 0 },
  {
    name: 'not synced',
    tone: 'warning',
    icon: 'cloud-upload',
    applies: (r) => r.syncState !== 'synced' || r.unsentCount > 0,
  },
  ...['silent', 'overdue', 'unjudged', 'green'].map(atLevel),
  { tone: 'accent', applies: ({ status }) => status !== 'archived' },
  { name: 'archived', tone: 'neutral', icon: 'archive', applies: () => true },
];

export const mostUrgent = (pins) => PIN_STATES.find((state) => pins.some((pin) => pin.state === state));

function pinOf(record, details) {
  const state = PIN_STATES.find(({ applies }) => applies(record));
  return { id: record.id, lat: record.lat, lng: record.lng, state, ...details };
}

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
