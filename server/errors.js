import { plainErrors } from '../domain/schemas/fieldError.js';

/** A request that the server turns down, with a message for the user. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, details, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, details, retryAfterSeconds });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

/** An error as plain data for another thread. A copy of the error itself would lose its class and its code. */
export const errorAsData = (error) =>
  error instanceof Refusal
    ? { ...error, message: error.message }
    : { name: error.name, code: error.code, message: error.message, stack: error.stack };

export const errorFrom = (data) =>
  data.status ? new Refusal(data.status, data.code, data.message, data) : Object.assign(new Error(), data);

/** A mistake of the operator's, shown on the command line without a stack. */
export class OperatorError extends Error {}

export const badInput = (message) => new Refusal(400, 'invalid', message);

/** `errors` maps each field to what a form shows beside it. */
export function invalidFields(errors) {
  const { fields, details } = plainErrors(errors);
  const message = Object.entries(fields)
    .map(([name, problem]) => (name === 'form' || problem.includes(name) ? problem : `${name}: ${problem}`))
    .join('; ');
  return new Refusal(400, 'invalid', message, { fields, details });
}

export const unauthorized = (message = 'Sign in to continue') => new Refusal(401, 'unauthorized', message);
export const forbidden = (message = "Only the site's owner can do this") => new Refusal(403, 'forbidden', message);
export const notFound = (thing) =>
  new Refusal(404, 'not_found', `This ${thing} does not exist, was deleted, or is on a site that you are not on`);
export const conflict = (message) => new Refusal(409, 'conflict', message);
export const gone = (message) => new Refusal(410, 'gone', message);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const diskFull = () =>
  new Refusal(507, 'disk_full', "The server's disk is full. Tell whoever runs it, and try again later.");

/** As the system, SQLite and PostgreSQL each say it. */
export const isDiskFull = ({ code }) =>
  ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'].includes(code);

export const isCertificateError = ({ code }) => /CERT|UNABLE_TO_VERIFY/.test(code);

export function tooOften(what, waitMs) {
  const message = `Too many ${what}. Try again in ${Math.ceil(waitMs / 60_000)} min.`;
  return new Refusal(429, 'too_often', message, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}
