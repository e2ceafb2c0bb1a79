import * as DocumentPicker from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../../domain/limits.js';
import { siteZone } from '../../../domain/sites.js';
import { AppError } from '../../api/errors.js';
import { useUnits } from '../Settings/useUnits.js';
import { useOpenAccount } from '../Sync/useEngine.js';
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

async function fileOfCells(files, text) {
  const [name, type] = ['Pasted cells', 'text/plain'];
  // The byte-order mark spares the server a guess at the encoding.
  const read = async (write) => write(new TextEncoder().encode(`\ufeff${text}`));
  return { uri: await files.receiveTemporary('pasted.txt', { type, read }), name, type };
}

/**
 * A site's imports, kept current while one is under way, and the steps of a new one. With `gaugeId`, only that gauge's are
 * listed and proposed. `sent` is an upload's progress.
 */
export function useImports(site, gaugeId) {
  const { call, upload } = useServer();
  const { files } = useOpenAccount();
  const { choices } = useUnits();
  const { data, error, refresh } = useServerQuery(`/sites/${site.id}/imports`);
  const [sent, setSent] = useState(null);
  const [writing, setWriting] = useState(false);
  const imports = (data?.imports ?? []).filter(({ gaugeIds }) => !gaugeId || gaugeIds.includes(gaugeId));

  const underWay = writing || imports.some(({ status }) => status === 'running' || status === 'undoing');
  useEffect(() => {
    const timer = underWay && setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [underWay, refresh]);

  function send(path, file, mapping, others) {
    setSent(0);
    const fields = { mapping: JSON.stringify(mapping), ...others };
    return upload(`/sites/${site.id}/${path}`, { file, fields, onProgress: setSent }).finally(() => setSent(null));
  }
  const preferred = {
    timeZone: siteZone(site),
    unit: choices.mm,
    tiltUnit: choices.deg === 'mmPerM' ? 'mm/m' : 'deg',
    tempUnit: choices.C,
  };

  return {
    imports,
    error,
    sent,
    pickFile,
    fileOfCells: (text) => fileOfCells(files, text),
    inspect: (file, mapping) => send('import/columns', file, mapping, { gaugeId, ...preferred }),
    preview: (file, mapping) => send('import', file, mapping, { dryRun: true }),
    async run(file, mapping, correct) {
      setWriting(true);
      try {
        return await send('import', file, mapping, { correct });
      } finally {
        setWriting(false);
        refresh();
      }
    },
    undo: (id) => call('DELETE', `/sites/${site.id}/imports/${id}`).finally(refresh),
  };
}
