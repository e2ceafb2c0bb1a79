import { useEffect, useRef, useState } from 'react';
import { EXPORT_FORMATS, exportFileName } from '../../../domain/exportFiles.js';
import { endOfDay } from '../../utils/days.js';
import { shareFile } from '../../utils/shareFile.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useServer } from '../Sync/useServer.js';

/**
 * Exports a site, or one gauge of it. `from` and `to` are the starts of the first and last day, or null. `received`
 * counts bytes while a download runs, and is null otherwise.
 */
export function useExport(site, gauge) {
  const { download } = useServer();
  const gauges = useGauges(site.id).filter(({ id }) => !gauge || id === gauge.id);
  const [received, setReceived] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Resolves with the file's name, or with null if it was cancelled. */
  async function start({ format, from, to }) {
    const { signal } = (running.current = new AbortController());
    setReceived(0);
    try {
      const file = await download(`/sites/${site.id}/export`, {
        params: { format, gaugeId: gauge?.id, from, to: to && endOfDay(to) },
        name: exportFileName({ site, gauge, format }),
        onProgress: setReceived,
        signal,
      });
      await shareFile(file, EXPORT_FORMATS[format].mediaType);
      return file.name;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setReceived(null);
    }
  }

  return {
    gauges,
    unsentCount: gauges.reduce((sum, { unsentCount }) => sum + unsentCount, 0),
    received,
    start,
    cancel: () => running.current.abort(),
  };
}
