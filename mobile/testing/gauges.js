import { act, fireEvent, screen } from '@testing-library/react-native';
import { figuresOf } from '../../domain/calibration.js';
import { DAY, toIso } from '../../domain/time.js';
import { SelectField } from '../components/Form/index.js';
import { selectGauge } from '../context/store/selectors/gauges.js';
import { selectReadings } from '../context/store/selectors/readings.js';
import { aGaugeRead, openApp, SITE } from './app.js';

/** A gauge and its readings as records, with these figures as read ten days apart, up to ten days ago. */
export function aGaugeWithHistory(figures, gaugeFields, readingFields) {
  const [gauge, template] = aGaugeRead(0, gaugeFields);
  const today = Math.floor(Date.now() / DAY) * DAY;
  const readings = figures.map((asRead, index) => ({
    ...template,
    ...figuresOf(gauge, { asRead }),
    ...readingFields,
    id: crypto.randomUUID(),
    takenAt: toIso(today - (figures.length - index) * 10 * DAY),
  }));
  const [{ id, value, takenAt }] = readings;
  const summary = { latest: readings.at(-1), firstTakenAt: takenAt, readingCount: readings.length };
  return [{ ...gauge, ...summary, baseline: { value, takenAt }, baselineReadingId: id }, ...readings];
}

/** Opens a gauge, the first of `records`, and any screen above it. Gives what the phone then holds of it. */
export async function openGauge(records, name, params) {
  const { id: gaugeId, siteId } = records[0];
  const above = name ? [{ name, params: { gaugeId, siteId, ...params } }] : [];
  const { store } = await openApp({
    records: [SITE, ...records],
    routes: [{ name: 'Gauge', params: { gaugeId } }, ...above],
  });
  return {
    gauge: () => selectGauge(store.getState(), gaugeId),
    /** One field of each reading, oldest first. */
    listed: (field) =>
      selectReadings(store.getState(), gaugeId)
        .map((reading) => reading[field])
        .reverse(),
  };
}

/** Picks an option of a dropdown, whose list opens only once it has been measured on a screen. */
export async function pickOption(label, name) {
  await screen.findAllByLabelText(label);
  const { props } = screen.UNSAFE_getAllByType(SelectField).findLast((field) => field.props.label === label);
  await act(async () => props.onChange(props.options.find((option) => option.label === name).value));
}

export const switchOn = async (name) => fireEvent(await screen.findByLabelText(name), 'valueChange', true);
