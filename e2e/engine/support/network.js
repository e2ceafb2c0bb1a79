import { once } from 'node:events';

// A request is `{method, url, headers, body}`, and its answer `{status, headers, body}`, where the body is bytes.

export async function overHttp({ url, ...request }) {
  const response = await fetch(url, request);
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), body };
}

/** Hands requests to the server without a socket, which is several times as fast. */
export const inProcess =
  (server) =>
  async ({ method, url, headers, body: payload }) => {
    const { pathname, search } = new URL(url);
    const response = await server.http.inject({ method, url: pathname + search, headers, payload });
    return { status: response.statusCode, headers: response.headers, body: response.rawPayload };
  };

export const answer = (status, type, text) => ({ status, headers: { 'content-type': type }, body: Buffer.from(text) });
export const jsonAnswer = (content, status = 200) => answer(status, 'application/json', JSON.stringify(content));
export const portalPage = () => answer(200, 'text/html', '<h1>Accept the terms to use our Wi-Fi</h1>');
export const noAnswer = () => Promise.reject(new Error('The connection dropped'));

/** An axios adapter that leaves the sending to `send`. */
export const adapterFor = (send) => async (config) => {
  const query = new URLSearchParams(Object.entries(config.params ?? {}).filter(([, value]) => value != null));
  const headers = config.headers.toJSON();
  // A form's boundary is added with its type by whatever encodes it.
  if (typeof config.data !== 'string') delete headers['Content-Type'];
  const url = config.baseURL + config.url + (query.size > 0 ? `?${query}` : '');
  const { body, ...reply } = await Promise.race([
    send({ method: config.method.toUpperCase(), url, headers, body: config.data }),
    once(config.signal, 'abort').then(noAnswer),
  ]);
  return { ...reply, data: body.toString(), config };
};
