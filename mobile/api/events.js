import { createParser } from 'eventsource-parser';
import { backoff } from './backoff.js';

// The server answers at once, and then sends a comment every 25 s. A longer silence is a connection that died unnoticed.
const OPENING_LIMIT = 10_000;
const SILENCE_LIMIT = 40_000;

/** Listens to `GET /events`, reconnecting for as long as it takes, until the returned function is called. */
export function listenForEvents(client, { onOpen, onEvent }) {
  let connection;
  let timer;
  let stopped = false;
  let failures = 0;

  async function listen() {
    connection = new AbortController();
    timer = setTimeout(() => connection.abort(), OPENING_LIMIT);
    const options = { accept: 'text/event-stream', signal: connection.signal, timeout: SILENCE_LIMIT };
    const { read } = await client.open('/events', options);
    clearTimeout(timer);
    const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
    const decoder = new TextDecoder();
    const openedAt = performance.now();
    onOpen();
    await read((chunk) => {
      // A stream that opens and closes at once is no success.
      if (performance.now() - openedAt > 10_000) failures = 0;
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
