import { useNavigation } from '@react-navigation/native';
import { useCameraPrefill } from '../../hooks/Camera/useCameraPrefill.js';
import { useSavedNotice } from '../../hooks/Reading/useSavedNotice.js';
import { useStopForm } from '../../hooks/Reading/useStopForm.js';
import { CameraReadButton } from '../Camera/CameraReadButton.js';
import { FormScreen } from '../Form/index.js';
import { Inline, Text } from '../ui/index.js';
import { StopFields } from './StopFields.js';

/** The screen for one reading of a gauge or a point, outside a visit. */
export function AddReading({ stop }) {
  const navigation = useNavigation();
  const saySaved = useSavedNotice();
  function onSaved({ value }) {
    if (navigation.isFocused()) navigation.goBack();
    saySaved(stop, value);
  }
  const entry = useStopForm(stop, { onSaved });
  useCameraPrefill(entry.form);
  return (
    <FormScreen form={entry.form}>
      <Text variant="heading">{stop.label}</Text>
      <StopFields stop={stop} entry={entry} />
      <Inline>{stop.entity === 'gauge' && <CameraReadButton gauge={stop} />}</Inline>
    </FormScreen>
  );
}
