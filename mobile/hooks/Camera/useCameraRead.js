import { useEffect, useRef, useState } from 'react';
import { watchSilence } from '../../api/silence.js';
import { useServer } from '../Sync/useServer.js';

// A queued photo is given minutes to leave the system's buffers. Here, someone is waiting on a ladder.
const LONGEST_SILENCE = 30_000;

/**
 * Sends a frame to the server's reader. `attempt` is null, or `{photo, status}` with a status of `reading` (with the
 * share `sent`), `proposed` or `refused` (both with the server's `result`), `offline`, or `failed` (with a `message`).
 */
export function useCameraRead(gauge) {
  const server = useServer();
  const [attempt, setAttempt] = useState(null);
  const upload = useRef(null);

  useEffect(() => () => upload.current?.abort(), []);

  async function outcomeOf(photo, signal) {
    const watch = watchSilence(LONGEST_SILENCE, [signal]);
    try {
      const result = await server.upload(`/gauges/${gauge.id}/recognize`, {
        file: { uri: photo.uri, name: 'frame.jpg', type: 'image/jpeg' },
        // The queue goes first only if the server may not know this gauge, or its model, yet.
        sync: gauge.syncState !== 'synced',
        signal: watch.signal,
        onProgress(sent) {
          watch.received();
          setAttempt((shown) => (shown?.photo === photo ? { ...shown, sent } : shown));
        },
      });
      return { status: result.value === null ? 'refused' : 'proposed', result };
    } catch ({ code, message }) {
      return { status: code === 'offline' || watch.fellSilent ? 'offline' : 'failed', message };
    } finally {
      watch.end();
    }
  }

  // Every frame is tried, even if the last call failed: on one bar of signal, the next often gets through.
  async function read(photo) {
    upload.current = new AbortController();
    const { signal } = upload.current;
    setAttempt({ photo, status: 'reading' });
    const outcome = await outcomeOf(photo, signal);
    // The answer for a discarded frame must never be shown on the next one.
    if (!signal.aborted) setAttempt({ photo, ...outcome });
  }

  function discard() {
    upload.current?.abort();
    setAttempt(null);
  }

  return { attempt, read, discard };
}
