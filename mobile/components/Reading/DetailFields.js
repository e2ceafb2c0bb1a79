import { COMMENT_HINT } from '../../utils/readingEntry.js';
import { DateField, TextField } from '../Form/index.js';
import { PhotoField } from '../Photo/PhotoField.js';
import { ConditionFields } from './ConditionFields.js';

/** All of a reading's form below its figures. `entry` is from `useReadingForm`, or from `useReadingEdit` for `reading`. */
export function DetailFields({
  entry: { form, conditions, carries, photos, removePhoto, mayRemove },
  gauge,
  reading,
  conditionInput,
}) {
  return (
    <>
      <ConditionFields {...{ form, gauge, reading, conditions, carries }} input={conditionInput} />
      <PhotoField
        photos={photos}
        onAdd={form.draft.addPhoto}
        onRemove={removePhoto}
        mayRemove={mayRemove}
        error={form.errors.photos}
      />
      <TextField
        label="Comment"
        multiline
        placeholder="What has changed around the crack?"
        hint={COMMENT_HINT}
        {...form.field('comment')}
      />
      <DateField label="Taken at" withTime emptyText={reading ? undefined : 'When typed'} {...form.field('takenAt')} />
    </>
  );
}
