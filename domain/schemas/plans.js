import { numberBetween } from './fields.js';

/** The first is 1, whatever is printed on it. */
export const pdfPage = numberBetween(1, 10_000).int('Must be a whole number');

export const NOT_A_PLAN = 'This file is no picture or PDF that can be opened. Choose a JPEG, a PNG or a PDF.';
