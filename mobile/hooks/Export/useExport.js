import { useEffect, useRef, useState } from 'react';
import { DEVICE_DATES } from '../../../domain/dates.js';
import { EXPORT_FORMATS, exportFileName } from '../../../domain/exportFiles.js';
import { toIso, toMs } from '../../../domain/time.js';
import { shareFile } from '../../utils/shareFile.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useServer } from '../Sync/useServer.js';

/** The date that a date field shows, as 2026-06-01. The server takes it in the site's zone. */
const dateOf = (time) => time && toIso(toMs(time) + DEVICE_DATES.offsetAt(time)).slice(0, 10);

/**
 * Exports a site, or one gauge of it. `from` and `to` are the first and last day from date fields, or null. `received`
 * counts bytes while a download runs, and is null otherwise.
 */
export function useExport(site, gauge) {
  const { download } = useServer();
  const gauges = useGauges(site.id).filter(({ id }) => !gauge || id === gauge.id);
  const [received, setReceived] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Resolves with the file's name, or with null if it was cancelled. */
  async function start({ format, layout, series, from, to }) {
    const { signal } = (running.current = new AbortController());
    const days = { from: dateOf(from), to: dateOf(to) };
    setReceived(0);
    try {
      const file = await download(`/sites/${site.id}/export`, {
        params: { format, layout, series, gaugeId: gauge?.id, ...days, local: true, refuseEmpty: true },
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
