import { z } from 'zod';
import { flag, id, oneOf, requiredText, text, time } from './fields.js';

export const PAPERS = { a4: 'A4', letter: 'Letter' };
export const MAX_COMMENTARY_LENGTH = 20_000;

const dayOrTime = z.union([time, z.iso.date()], 'Must be an ISO 8601 date, or a time with a zone');

/** A date alone covers its whole day in the site's zone. */
export const reportSchema = z.object({
  id: id.optional(),
  from: dayOrTime.nullish(),
  to: dayOrTime.nullish(),
  visitId: id.nullish(),
  commentary: text(MAX_COMMENTARY_LENGTH).trim().nullish(),
  paper: oneOf(Object.keys(PAPERS)).optional(),
  withPhotos: flag.optional(),
  withReadings: flag.optional(),
  onLink: flag.default(false),
});

export const ownWords = requiredText(500);

/** What a client reads in place of a gauge's verdict: nothing, or the engineer's words with the time they were written. */
export const verdictChoice = z.union(
  [z.object({ leftOut: z.literal(true) }), z.object({ words: ownWords, at: time })],
  'Must be {leftOut: true} or {words, at}',
);
