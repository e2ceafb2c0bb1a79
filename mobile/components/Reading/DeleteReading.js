import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { Button } from '../ui/index.js';

const QUESTION = {
  title: 'Delete this reading?',
  message: `Its photos and replies go with it. Once synced, a reading can be restored for ${RETENTION_DAYS} days.`,
  confirmTitle: 'Delete',
  destructive: true,
};

export function DeleteReading({ reading }) {
  const navigation = useNavigation();
  const { remove } = useSave();
  const { confirm } = useDialog();
  const toast = useToast();

  async function deleteReading() {
    if (!(await confirm(QUESTION))) return;
    await remove('reading', reading);
    toast('Reading deleted');
    if (navigation.getState().routes.at(-2)?.name === 'Visit') navigation.goBack();
    else navigation.popTo('Gauge', { gaugeId: reading.gaugeId });
  }

  return <Button variant="dangerText" icon="trash-outline" title="Delete reading" onPress={deleteReading} />;
}
