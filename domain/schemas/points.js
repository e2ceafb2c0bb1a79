import { z } from 'zod';
import { AXIS_NAMES, LAYOUTS } from '../points.js';
import { id, oneOf, requiredText, text, writable } from './fields.js';

export const axis = oneOf(Object.keys(AXIS_NAMES));
export const directionName = text(60).trim();

export const POINT_SCHEMA = {
  ...writable(
    // Its gauges' labels add the name of their axis.
    { siteId: id, label: requiredText(110), layout: oneOf(Object.keys(LAYOUTS)) },
    { directionNames: z.partialRecord(axis, z.object({ plus: directionName, minus: directionName })).nullable() },
  ),
  check: ({ layout }, { current }) => ({
    layout:
      current &&
      layout &&
      layout !== current.layout &&
      'A point cannot change its layout. Ungroup it, and make another',
  }),
};
