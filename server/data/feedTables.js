import { alerts } from './alerts.js';
import { gauges } from './gauges.js';
import { links } from './links.js';
import { members } from './members.js';
import { photos } from './photos.js';
import { readings } from './readings.js';
import { replies } from './replies.js';
import { sensors } from './sensors.js';
import { sites } from './sites.js';
import { thresholds } from './thresholds.js';
import { zones } from './zones.js';

/** What a site is made of. A phone gets these first, so that it is usable while the rest arrives. */
export const STRUCTURE_TABLES = [sites, members, zones, gauges, thresholds, sensors, alerts, links];

/** What was recorded on a site. */
export const LOG_TABLES = [readings, replies, photos];

export const FEED_TABLES = Object.fromEntries(
  [...STRUCTURE_TABLES, ...LOG_TABLES].map((table) => [table.entity, table]),
);

/** The entities that go, and come back, with their gauge. */
export const UNDER_A_GAUGE = new Set(['reading', 'reply', 'photo', 'threshold', 'alert']);
