import { DateField, FormScreen, SwitchField, TextField } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Button } from '../../components/ui/index.js';
import { useDiaryForm } from '../../hooks/Diary/useDiary.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';

const DELETE = {
  title: 'Delete this entry?',
  message: 'It leaves the diary and every chart of the site.',
  confirmTitle: 'Delete',
  destructive: true,
};

export function DiaryEntryScreen({ navigation, route }) {
  const { siteId, entryId } = route.params;
  const entry = useRecord('diaryEntry', entryId);
  if (entryId && !entry) return <Missing noun="diary entry" />;
  const onDone = () => navigation.popTo('Diary', { siteId });
  return <SiteGate siteId={siteId}>{() => <Form siteId={siteId} entry={entry} onDone={onDone} />}</SiteGate>;
}

function Form({ siteId, entry, onDone }) {
  const form = useDiaryForm({ siteId, entry, onDone });
  const { confirm } = useDialog();
  return (
    <FormScreen form={form}>
      {entry && <RefusalBanner record={entry} />}
      <TextField
        multiline
        label="What happened"
        placeholder="Piling"
        hint={
          form.values.shared
            ? 'Read by anyone with a link to the site, and in reports.'
            : 'Read by the site’s team only.'
        }
        {...form.field('text')}
      />
      <DateField label="Day" {...form.dayField('at')} />
      <DateField label="Last day" emptyText="Only if it went on" {...form.dayField('until')} />
      <SwitchField label="Shared" hint="Shown on links, in reports and in saved pictures." {...form.field('shared')} />
      {entry && (
        <Button
          variant="dangerText"
          title="Delete entry"
          onPress={async () => (await confirm(DELETE)) && form.remove()}
        />
      )}
    </FormScreen>
  );
}
