/** Opens `GET /events`, and gathers the site ids that it names. */
export async function listenToEvents(baseUrl, { token }) {
  const abort = new AbortController();
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${baseUrl}/events`, { headers, signal: abort.signal });
  const listener = { text: '', ended: false, close: () => abort.abort() };
  listener.siteIds = () => [...listener.text.matchAll(/^data: (.*)\n/gm)].map(([, json]) => JSON.parse(json).siteId);
  const gather = new WritableStream({ write: (text) => void (listener.text += text) });
  const end = () => (listener.ended = true);
  response.body.pipeThrough(new TextDecoderStream()).pipeTo(gather).then(end, end);
  return listener;
}
