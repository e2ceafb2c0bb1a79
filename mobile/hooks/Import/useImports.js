import * as DocumentPicker from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../../domain/limits.js';
import { AppError } from '../../api/errors.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

const POLL_MS = 1000;

async function pickFile() {
  // Any type: loggers call their text files .dat, .txt or .log, and the server goes by the content.
  const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ uri, name, mimeType, size }] = assets;
  if (size > MAX_IMPORT_BYTES) {
    throw new AppError(
      'too_large',
      `The file is over ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Split it, and import each part.`,
    );
  }
  return { uri, name, type: mimeType || 'application/octet-stream' };
}

/** A gauge's imports, kept current while one is under way, and the steps of a new one. `sent` is an upload's progress. */
export function useImports(gaugeId) {
  const { call, upload } = useServer();
  const { data, error, refresh } = useServerQuery(`/gauges/${gaugeId}/imports`);
  const [sent, setSent] = useState(null);
  const [writing, setWriting] = useState(false);
  const imports = data?.imports ?? [];

  const underWay = writing || imports.some(({ status }) => status === 'running' || status === 'undoing');
  useEffect(() => {
    const timer = underWay && setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [underWay, refresh]);

  function send(path, file, fields) {
    setSent(0);
    return upload(`/gauges/${gaugeId}/${path}`, { file, fields, onProgress: setSent }).finally(() => setSent(null));
  }

  return {
    imports,
    error,
    sent,
    pickFile,
    inspect: (file, sheet) => send('import/columns', file, { sheet }),
    preview: (file, options) => send('import', file, { ...options, dryRun: true }),
    async run(file, options) {
      setWriting(true);
      try {
        return await send('import', file, options);
      } finally {
        setWriting(false);
        refresh();
      }
    },
    undo: (id) => call('DELETE', `/gauges/${gaugeId}/imports/${id}`).finally(refresh),
  };
}
