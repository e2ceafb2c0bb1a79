import { displayUnit } from '../units.js';

/** Rounded inward, so that a limit that is shown can be typed. */
function limitsIn({ show, decimals }, min, max) {
  const scale = 10 ** decimals;
  return [Math.ceil(show(min) * scale) / scale, Math.floor(show(max) * scale) / scale];
}

const WORDINGS = {
  out_of_range({ min, max, unit }, display = displayUnit(unit)) {
    const [from, to] = limitsIn(display, min, max);
    return `Must be between ${from} and ${to} ${display.symbol}`;
  },
};

/**
 * What is wrong with a field, where the words hold quantities. Its `params` are in the stored `unit`, so each reader can
 * have them in their own. It stands wherever a plain message does, and as text or JSON it is that message, in metric.
 */
export class FieldError {
  constructor(code, params) {
    Object.assign(this, { code, params });
  }

  /** The message in a display unit. One that measures something else is ignored. */
  wordedIn(display) {
    return WORDINGS[this.code](this.params, display?.stored === this.params.unit ? display : undefined);
  }

  toString() {
    return this.wordedIn();
  }

  toJSON() {
    return this.wordedIn();
  }
}

export const outOfRange = (min, max, unit) => new FieldError('out_of_range', { min, max, unit });

/** Errors by field, as they are sent and stored: `fields` holds each message, and `details` any `{code, params}`. */
export function plainErrors(errors) {
  const entries = Object.entries(errors);
  const coded = entries.filter(([, error]) => error instanceof FieldError);
  return {
    fields: Object.fromEntries(entries.map(([name, error]) => [name, String(error)])),
    ...(coded.length > 0 && { details: Object.fromEntries(coded.map(([name, error]) => [name, { ...error }])) }),
  };
}

/** The reverse, from a refusal. A code from a newer server keeps the message that came with it. */
export function errorsOf({ fields, details = {} }) {
  const known = Object.entries(details).filter(([, { code }]) => code in WORDINGS);
  return {
    ...fields,
    ...Object.fromEntries(known.map(([name, { code, params }]) => [name, new FieldError(code, params)])),
  };
}
