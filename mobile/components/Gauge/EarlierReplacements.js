import { figuresOf } from '../../../domain/calibration.js';
import { closingTimeOf, replacementKey } from '../../../domain/replacement.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { useUndoReplacement } from '../../hooks/Gauge/useReplacementForm.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { formatDate } from '../../utils/format.js';
import { Button, Card, ListItem } from '../ui/index.js';

export function EarlierReplacements({ gauge }) {
  const { formatRead } = useFigures(gauge);
  const { confirm } = useDialog();
  const undo = useUndoReplacement(gauge);
  // One whose readings were deleted is as good as undone.
  const steps = gauge.replacements.filter(({ opening, openingId, before }) => opening != null || !openingId || before);
  if (steps.length === 0) return null;

  const read = (value, takenAt) => formatRead({ ...figuresOf(gauge, { value, takenAt }), takenAt });
  function describe(step) {
    if (step.converted) return 'A calibration for later readings only';
    if (step.opening == null) return 'Counts from the next reading';
    return `From ${read(step.closing, closingTimeOf(step))} to ${read(step.opening, step.at)}`;
  }

  async function askAndUndo(step) {
    const own = ['', 'The reading entered with it is deleted. ', 'Its closing and opening readings are deleted. '];
    const message = `${own[[step.closingId, step.openingId].filter(Boolean).length]}Any later readings count as the old gauge’s.`;
    if (await confirm({ title: 'Undo this replacement?', message, confirmTitle: 'Undo', destructive: true }))
      await undo(step);
  }

  // Readings would be left with a calibration that was never theirs.
  const isBuiltOn = (step) => step.before && step !== steps.findLast(({ before }) => before);
  return (
    <Card title="Earlier replacements">
      {steps.map((step) => (
        <ListItem
          key={replacementKey(step)}
          title={formatDate(step.at)}
          subtitle={describe(step)}
          right={
            !isBuiltOn(step) && (
              <Button
                variant="dangerText"
                title="Undo"
                label={`Undo the replacement of ${formatDate(step.at)}`}
                onPress={() => askAndUndo(step)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}
