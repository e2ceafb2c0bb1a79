import { isBaselineChosen } from '../../../domain/baseline.js';
import { baselineReading } from '../../../domain/movement.js';
import { toMs } from '../../../domain/time.js';
import { useBaselineChoice } from '../../hooks/Gauge/useBaselineChoice.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { formatDate } from '../../utils/format.js';
import { hasOwnBaseline } from '../../utils/gaugeEntry.js';
import { Banner, Button, Chip, Inline } from '../ui/index.js';

/** Older readings that arrive later never move the baseline by themselves. */
export function OlderReadingsOffer({ gauge }) {
  const { mayManage } = useActor(gauge.siteId);
  const { measureFromEarliest, keep } = useBaselineChoice(gauge);
  const { baseline, firstTakenAt } = gauge;
  if (!mayManage || !firstTakenAt || isBaselineChosen(gauge) || !(toMs(firstTakenAt) < toMs(baseline?.takenAt)))
    return null;
  return (
    <Banner
      message={`Movement is measured from ${formatDate(baseline.takenAt)}, but readings go back to ${formatDate(firstTakenAt)}.`}
    >
      <Inline>
        <Button variant="text" title="Measure from the earliest" onPress={measureFromEarliest} />
        <Button variant="text" title="Keep it" onPress={keep} />
      </Inline>
    </Banner>
  );
}

export function ReadingAsBaseline({ gauge, reading }) {
  const { mayManage } = useActor(gauge.siteId);
  const { measureFrom } = useBaselineChoice(gauge);
  if (!hasOwnBaseline(gauge) || reading.approval !== 'approved') return null;
  if (baselineReading(gauge).id === reading.id) {
    return (
      <Inline>
        <Chip icon="flag-outline" label="This is the baseline" />
      </Inline>
    );
  }
  return (
    mayManage && (
      <Button variant="secondary" icon="flag-outline" title="Use as baseline" onPress={() => measureFrom(reading)} />
    )
  );
}
