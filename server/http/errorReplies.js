import { badInput, diskFull, isDiskFull, Refusal, tooLarge } from '../errors.js';

/** Any error as a Refusal whose message is safe to show. */
export function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_BAD_URL') return badInput('The address is malformed');
  if (error.statusCode === 413) return tooLarge(error.message);
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(error.statusCode, 'invalid', error.message);
  request.log.error({ err: error, req: request }, 'a request failed');
  if (isDiskFull(error)) return diskFull();
  return new Refusal(500, 'internal', 'The server could not finish this. Try again.');
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error, request);
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.code(refusal.status).type('application/json').send({ error: refusal.toJSON() });
}

export function answerErrors(http) {
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) =>
    sendError(new Refusal(404, 'not_found', 'There is nothing at this address'), request, reply),
  );
}
