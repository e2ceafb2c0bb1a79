import { mayDelete } from '../../../domain/permissions.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { PhotoField } from './PhotoField.js';
import { Card } from '../ui/index.js';

/** Any member may add a photo to any reading, and remove their own. */
export function ReadingPhotos({ gauge, reading }) {
  const { addPhotos, remove } = useSave();
  const { confirm, notify } = useDialog();
  const actor = useActor(gauge.siteId);

  async function askToRemove(photo) {
    const message = "This cannot be undone. The reading's history will say that you removed it.";
    if (!(await confirm({ title: 'Remove this photo?', message, confirmTitle: 'Remove', destructive: true }))) return;
    await remove('photo', photo).catch((error) => notify({ title: 'The photo was kept', message: error.message }));
  }

  return (
    <Card>
      <PhotoField
        photos={reading.photos}
        onAdd={(photo) => addPhotos(reading, [photo])}
        onRemove={askToRemove}
        mayRemove={(photo) => mayDelete(actor, 'photo', photo)}
      />
    </Card>
  );
}
