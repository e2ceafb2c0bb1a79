import { refusalPage } from '../pages/render.js';
import { asRefusal } from './errorReplies.js';

// No script runs and nothing comes from another host. Bootstrap's form icons are data: addresses.
const PAGE_HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'self'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow, noarchive',
};

export const sendPage = (reply, html) => reply.type('text/html; charset=utf-8').send(html);

export function sendRefusal(reply, { status, retryAfterSeconds }, html) {
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return sendPage(reply.code(status), html);
}

/** For a file of routes that people open in a browser: sets the pages' headers, and answers refusals in HTML. */
export function answerWithPages(http) {
  http.addHook('onRequest', async (_request, reply) => void reply.headers(PAGE_HEADERS));
  http.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, request);
    return sendRefusal(reply, refusal, refusalPage(refusal));
  });
}
