import { createParser } from 'eventsource-parser';
import { backoff } from './backoff.js';

// The server sends a comment every half minute, so a longer silence is a connection that died unnoticed.
const SILENCE_LIMIT = 75_000;

/** Listens to `GET /events`, reconnecting for as long as it takes, until the returned function is called. */
export function listenForEvents(client, { onOpen, onEvent }) {
  let connection;
  let timer;
  let stopped = false;
  let failures = 0;

  function expectLife() {
    clearTimeout(timer);
    timer = setTimeout(() => connection.abort(), SILENCE_LIMIT);
  }

  async function listen() {
    connection = new AbortController();
    expectLife();
    const { read } = await client.open('/events', { accept: 'text/event-stream', signal: connection.signal });
    const parser = createParser({ onEvent });
    const decoder = new TextDecoder();
    const openedAt = performance.now();
    onOpen();
    await read((chunk) => {
      // A stream that opens and closes at once is no success.
      if (performance.now() - openedAt > 10_000) failures = 0;
      expectLife();
      parser.feed(decoder.decode(chunk, { stream: true }));
    });
  }

  // However the stream ends, the answer is the same. Syncing reports a server that cannot be reached.
  function reconnect() {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(connect, backoff(failures++));
  }

  const connect = () => listen().then(reconnect, reconnect);
  connect();

  return () => {
    stopped = true;
    clearTimeout(timer);
    connection.abort();
  };
}
