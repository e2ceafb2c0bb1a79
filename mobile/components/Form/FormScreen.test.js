import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App.js';
import { recordsArrived } from '../../context/store/slices/records.js';
import { aGaugeRead, fill, openApp, press, see, SITE } from '../../testing/app.js';

const SITE_FORM = ['Site', 'SiteForm'].map((name) => ({ name, params: { siteId: SITE.id } }));

const queued = (engine) => engine.store.getState().queue.map(({ fields }) => fields);
const arrive = (engine, record) => act(() => void engine.store.dispatch(recordsArrived([record])));

function reopen(engine, routes) {
  screen.unmount();
  render(<App engine={engine} initialState={{ index: routes.length, routes: [{ name: 'Tabs' }, ...routes] }} />);
}

test('a value that was changed back and cancelled is not written over a colleague’s correction', async () => {
  const [gauge, reading] = aGaugeRead(0.95);
  const params = { gaugeId: gauge.id, readingId: reading.id };
  const routes = ['Reading', 'ReadingForm'].map((name) => ({ name, params }));
  const engine = await openApp({ records: [SITE, gauge, reading], routes });
  await fill({ Value: '0.9' });
  await fill({ Value: '0.95' });
  await press('Cancel');
  await see('Taken by');
  expect(await engine.account.db.drafts.keys()).toEqual([]);

  await arrive(engine, { ...reading, value: 0.96 });
  reopen(engine, routes);
  await fill({ Comment: 'Damp' });
  await press('Save');
  await see(/^Saved 0.96 mm/);
  expect(queued(engine)).toEqual([{ comment: 'Damp' }]);
});

test('a field that is changed back follows a colleague’s edit while the form is open', async () => {
  const engine = await openApp({ records: [SITE], routes: SITE_FORM });
  await fill({ Name: 'Mill', Address: '1' });
  await fill({ Name: SITE.name, Address: '' });
  await arrive(engine, { ...SITE, name: 'Old mill', address: '2 Weir Lane' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old mill');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('2 Weir Lane');
});

describe('an edit that was left unsaved, and overtaken by a colleague’s', () => {
  async function comeBack() {
    const engine = await openApp({ records: [SITE], routes: SITE_FORM });
    await fill({ Name: 'Mill', Address: '2 Weir Lane' });
    reopen(engine, SITE_FORM);
    await arrive(engine, { ...SITE, name: 'Old mill' });
    await see('This was edited after you left changes unsaved');
    return engine;
  }

  test('saves only the fields that the colleague left alone', async () => {
    const engine = await comeBack();
    await press('Save');
    await see('Add gauge');
    expect(queued(engine)).toEqual([{ address: '2 Weir Lane' }]);
  });

  test('is brought back on request', async () => {
    await comeBack();
    await press('Use mine');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mill');
  });

  test('is ended by Cancel', async () => {
    const engine = await comeBack();
    await press('Cancel');
    await press('Discard');
    await see('Add gauge');
    expect(await engine.account.db.drafts.keys()).toEqual([]);
  });
});
