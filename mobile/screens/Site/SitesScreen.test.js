import { act, screen, waitFor } from '@testing-library/react-native';
import { sessionChanged } from '../../context/store/slices/session.js';
import { syncChanged } from '../../context/store/slices/sync.js';
import { aGauge, aSite, fill, openApp, press, see } from '../../testing/app.js';
import { TEST_USER } from '../../testing/engine.js';

test('a signed-out user is asked for what is missing before anything is sent', async () => {
  await openApp({ user: null });
  await fill({ 'E-mail': 'not an address' });
  await press('Sign in');
  await see('Enter an e-mail address');
  expect(screen.getByText('Required')).toBeOnTheScreen();
});

test('the first site is made offline from pasted coordinates', async () => {
  await openApp({ records: [] });
  await see('Create your first site');
  await press('New site');
  await fill({ Name: 'Quay wall', Latitude: '33.86° S, 151.21° E' });
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-33.86');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('151.21');
  await press('Save');
  await see('No gauges yet');
});

test('sites that need attention come first, and search ignores accents', async () => {
  const sites = ['Abbey', 'Barn', 'Château', 'Dock', 'Elm house', 'Forge'].map((name) => aSite({ name }));
  const gauge = aGauge({ siteId: sites[5].id });
  const alert = {
    entity: 'alert',
    id: crypto.randomUUID(),
    siteId: gauge.siteId,
    gaugeId: gauge.id,
    kind: 'threshold',
  };
  await openApp({ records: [...sites, gauge, alert] });
  await see('1 open alert');
  expect(screen.getAllByText(/^(Abbey|Forge)$/).map(({ props }) => props.children)).toEqual(['Forge', 'Abbey']);

  await fill({ 'Search sites': 'chateau' });
  await waitFor(() => expect(screen.queryByText('Abbey')).toBeNull());
  expect(screen.getByText('Château')).toBeOnTheScreen();
});

test('an unconfirmed address is asked to be confirmed only where mail goes out', async () => {
  const { store } = await openApp({ user: { ...TEST_USER, emailConfirmed: false }, config: { mail: true } });
  await see(/Confirm your e-mail address/);
  act(() => store.dispatch(sessionChanged({ config: { mail: false, known: true } })));
  expect(screen.queryByText(/Confirm your e-mail address/)).toBeNull();
});

test('a long first download shows how far it has come', async () => {
  const { store } = await openApp({ records: [aSite()] });
  act(() => store.dispatch(syncChanged({ progress: { received: 200, remaining: 600 } })));
  await see(/200 of about 800 records/);
  expect(screen.getByText('Mill house')).toBeOnTheScreen();
});
