import { z } from 'zod';
import { id, numberBetween } from './fields.js';

/** The first is 1, whatever is printed on it. */
export const pdfPage = numberBetween(1, 10_000).int('Must be a whole number');

/** What is posted with a plan's file, besides the plan's own fields. */
export const PLAN_FILE_FIELDS = {
  fileId: id.optional(),
  page: z.coerce.number('Must be a number').pipe(pdfPage).optional(),
};

export const NOT_A_PLAN = 'This file is no picture or PDF that can be opened. Choose a JPEG, a PNG or a PDF.';
