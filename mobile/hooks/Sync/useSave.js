import { useMemo } from 'react';
import { removeRecord, saveMany } from '../../engine/queue/save.js';
import { discardDraftsOn } from '../../engine/stranded.js';
import { useOpenAccount } from './useEngine.js';

/** Every function resolves only once the change is stored on the phone. It is then sent by itself. */
export function useSave() {
  const account = useOpenAccount();
  return useMemo(() => {
    const saveOne = async (write) => (await saveMany(account, [write]))[0];
    const saveReading = ({ gaugeId, id, fields, photos }) =>
      saveOne({ entity: 'reading', id, fields: { ...fields, gaugeId }, photos });
    return {
      save: (entity, fields, id) => saveOne({ entity, fields, id }),
      saveFile: (entity, fields, file, id) => saveOne({ entity, fields, file, id }),
      saveMany: (writes, options) => saveMany(account, writes, options),
      saveReading,
      addPhotos: ({ id, gaugeId }, photos) => saveReading({ id, gaugeId, photos }),
      async remove(entity, record) {
        await removeRecord(account, entity, record);
        await discardDraftsOn(account, record.id).catch(account.report);
      },
      newId: () => account.newId(),
    };
  }, [account]);
}
