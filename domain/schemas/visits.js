import { z } from 'zod';
import { MAX_COMMENT_LENGTH } from '../limits.js';
import { id, requiredText, text, time, writable } from './fields.js';

export const skipReason = requiredText(200);

const skip = z.object({ gaugeId: id, reason: skipReason }, 'Must be a gaugeId and a reason');

// Its readings wait for it, so a visit is never refused for what a wrong clock did to its times.
export const VISIT_SCHEMA = writable(
  { siteId: id, startedAt: time },
  {
    endedAt: time.nullable(),
    note: text(MAX_COMMENT_LENGTH).nullable(),
    skipped: z.array(skip, 'Must be a list').max(5000, 'At most 5,000 gauges').nullable(),
  },
  { skipped: [] },
);
