import { plainErrors } from '../../domain/schemas/fieldError.js';

/** An error whose message is fit to show. `code` is the server's, or one of the app's own below. */
export class AppError extends Error {
  constructor(code, message, { status, fields, details, choices, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { name: 'AppError', code, status, fields, details, choices });
  }
}

export const offlineError = (cause) =>
  new AppError('offline', 'The server cannot be reached. Check the connection and try again.', { cause });

export const expiredError = () => new AppError('expired', 'Your session has ended. Sign in again.', { status: 401 });

export const invalidError = (errors) => new AppError('invalid', String(Object.values(errors)[0]), plainErrors(errors));

export const storageError = (verb, cause) =>
  new AppError('storage', `Could not ${verb} on this device: ${cause.message || cause.name}`, { cause });

/** Whether the server judged the request, so that sending it again unchanged would get the same answer. */
export const isRefusal = ({ status }) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);
