import zoneAt from '@photostructure/tz-lookup';
import { METRIC_UNITS } from './units.js';

// What leaves the app (a page, a mail, a report, an export) is in the site's zone and units, not in its reader's.

export const UNIT_SYSTEMS = { metric: METRIC_UNITS, imperial: { ...METRIC_UNITS, mm: 'in', C: 'F' } };

/** The zone that was chosen for the site, or else the one at its position. */
export const siteZone = ({ timeZone, lat, lng }) => timeZone ?? zoneAt(lat, lng);

/** The site's units, as the `choices` of `displayUnit`. */
export const siteUnits = ({ units }) => UNIT_SYSTEMS[units ?? 'metric'];

/** A finished job. It keeps its record, and leaves lists and devices. */
export const isClosed = (site) => site?.status === 'closed';
