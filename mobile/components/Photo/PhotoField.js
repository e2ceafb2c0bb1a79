import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import { MAX_PHOTOS_PER_READING } from '../../../domain/limits.js';
import { FormContext } from '../../hooks/Form/useForm.js';
import { useAction } from '../../hooks/ui/useAction.js';
import { useResumablePicker } from '../../hooks/Photo/useResumablePicker.js';
import { RADIUS, SPACE, themed, THUMBNAIL } from '../../styles/theme.js';
import { Field } from '../Form/Field.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { PhotoStrip } from './PhotoStrip.js';

/** A record's photos, with the means to add more. `onAdd({uri, takenAt})` is awaited for each new one. */
export function PhotoField({ photos, onAdd, onRemove, mayRemove, error }) {
  const form = useContext(FormContext);
  const room = MAX_PHOTOS_PER_READING - photos.length;
  async function pickAndAdd(pick) {
    for (const photo of await pick(room)) await onAdd(photo);
  }
  const add = (pick) => (form ? form.waitFor(pickAndAdd(pick)) : pickAndAdd(pick));
  const { take, choose } = useResumablePicker(add, { ready: form?.draft?.ready });
  return (
    <Field label={`Photos (${photos.length} of ${MAX_PHOTOS_PER_READING})`} error={error}>
      <PhotoStrip photos={photos} onRemove={onRemove} mayRemove={mayRemove}>
        {room > 0 && <AddTile icon="camera-outline" title="Take photo" onPress={() => add(take)} />}
        {room > 0 && <AddTile icon="images-outline" title="Choose photo" onPress={() => add(choose)} />}
      </PhotoStrip>
    </Field>
  );
}

function AddTile({ icon, title, onPress }) {
  const [press, busy] = useAction(onPress);
  return (
    <Touchable aria-label={title} onPress={press} style={useStyles().tile}>
      {busy ? <ActivityIndicator aria-hidden /> : <Icon name={icon} size={28} />}
      <Text variant="small" tone="accent">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    minWidth: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
}));
