import { render, screen, userEvent } from '@testing-library/react-native';
import { SAMPLE_GAUGE } from '../../domain/fixtures/samples.js';
import { App } from '../App.js';
import { signedInEngine, TEST_USER } from './engine.js';

const record = (entity, defaults) => (fields) => ({ entity, id: crypto.randomUUID(), ...defaults, ...fields });

export const aSite = record('site', {
  ownerId: TEST_USER.id,
  name: 'Mill house',
  address: null,
  lat: 48.85,
  lng: 2.35,
});
export const SITE = aSite();

export const aGauge = record('gauge', {
  siteId: SITE.id,
  zoneId: null,
  ...SAMPLE_GAUGE,
  alphaPerC: 1.2e-5,
  refTempC: 20,
  indoor: false,
  status: 'active',
  baseline: null,
  replacements: [],
  latest: null,
  rate: null,
  readingCount: 0,
  pendingCount: 0,
  denseCount: 0,
});

/** A gauge and its one reading, as two records. */
export function aGaugeRead(value, gaugeFields) {
  const gauge = aGauge(gaugeFields);
  const takenAt = '2024-03-01T10:00:00.000Z';
  const reading = record('reading', {
    siteId: gauge.siteId,
    gaugeId: gauge.id,
    source: 'manual',
    approval: 'approved',
  })({ value, takenAt, tempC: null, authorId: TEST_USER.id });
  return [
    { ...gauge, latest: reading, baseline: { value, takenAt }, baselineReadingId: reading.id, readingCount: 1 },
    reading,
  ];
}

/** Renders the whole app, offline, with `routes` open above the tabs. Options go to `signedInEngine`. */
export async function openApp({ routes = [], ...options }) {
  const engine = await signedInEngine(options);
  const initialState =
    options.user === null ? undefined : { index: routes.length, routes: [{ name: 'Tabs' }, ...routes] };
  render(<App engine={engine} initialState={initialState} />);
  return engine;
}

export const see = (text) => screen.findAllByText(text);
export const press = async (name) => userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
export const choose = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

export async function fill(entries) {
  for (const [label, text] of Object.entries(entries)) await userEvent.paste(await screen.findByLabelText(label), text);
}
