import { isCalibrated } from '../../../domain/calibration.js';
import { plural } from '../../utils/format.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useReadingsLookup } from '../Reading/useReadings.js';
import { useRecords } from '../Sync/useRecords.js';

const folded = (label) => label.trim().replace(/\s+/g, ' ').toLowerCase();

/** What a form may ask before it saves a gauge or a point of this site. */
export function useGaugeQuestions(siteId) {
  const { choose, confirm } = useDialog();
  const readingsOf = useReadingsLookup();
  const labelled = [...useRecords('gauge', { siteId }), ...useRecords('point', { siteId })];
  return {
    async acceptsLabel(label, ownIds) {
      const namesake = labelled.find((other) => !ownIds.includes(other.id) && folded(other.label) === folded(label));
      if (!namesake) return true;
      return confirm({
        title: `There is already a ${namesake.label}`,
        message: 'Two with one label are easily mixed up on a round, in alerts and in exports.',
        confirmTitle: 'Use it anyway',
        cancelTitle: 'Change the label',
      });
    },

    /** Asks before these gauges go indoors, where their readings lose the weather. */
    async acceptsIndoors(gauges) {
      const readings = (await Promise.all(gauges.map(({ id }) => readingsOf(id)))).flat();
      const known = readings.filter(({ tempOrigin, humidityOrigin }) =>
        [tempOrigin, humidityOrigin].includes('weather'),
      );
      const unseen = Math.max(0, gauges.reduce((sum, { readingCount }) => sum + readingCount, 0) - readings.length);
      if (known.length + unseen === 0) return true;
      return confirm({
        title: 'Drop the outdoor temperatures?',
        message: `${unseen > 0 ? 'Up to ' : ''}${plural(known.length + unseen, 'reading')} will lose the temperature taken from the weather, and with it the compensated value. Typed temperatures stay. Turning Indoors off looks the weather up again.`,
        confirmTitle: 'It is indoors',
      });
    },

    /** Resolves with the reason for a new calibration, as `calibrationEdit` takes it, or null. */
    askWhyRecalibrated(gauge, { byHand = true } = {}) {
      const converted = { title: 'I took the zero off by hand', value: 'converted', variant: 'secondary' };
      return choose({
        title: 'Why has the calibration changed?',
        message: `If the old one was a mistake, up to ${plural(gauge.readingCount, 'reading')} will be recomputed from the figures as read, and changing it back undoes that. Otherwise they stay as they are. Thresholds on raw or compensated values may need new limits.`,
        options: [
          { title: 'The old one was a mistake', value: 'mistake', variant: 'secondary' },
          { title: 'The instrument changed', value: 'instrument', variant: 'secondary' },
          ...(byHand && !isCalibrated(gauge) ? [converted] : []),
        ],
      });
    },
  };
}
