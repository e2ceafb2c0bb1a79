import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aGauge, openApp, press, see, SITE } from '../../testing/app.js';

jest.mock('../../hooks/Photo/usePhotoSource.js', () => {
  const source = { uri: 'file:///plan.jpg' };
  return { usePhotoSource: () => ({ source }) };
});

const PLAN = { entity: 'plan', id: crypto.randomUUID(), siteId: SITE.id, name: 'Cellar', width: 2000, height: 1000 };
const pinned = (label, x, y) => aGauge({ label, pin: { planId: PLAN.id, x, y } });

/** The plan is then 400 by 200 points. */
async function openPlan(name, gauges) {
  const engine = await openApp({ records: [SITE, PLAN, ...gauges], routes: [{ name, params: { siteId: SITE.id } }] });
  fireEvent(await screen.findByTestId('plan'), 'layout', { nativeEvent: { layout: { width: 440, height: 600 } } });
  return engine;
}

test("a phone's touch puts the pin under the finger", async () => {
  const { store } = await openPlan('PlanPins', [aGauge()]);
  fireEvent.press(await screen.findByLabelText('Put the pin here'), {
    nativeEvent: { locationX: 100, locationY: 150 },
  });
  await waitFor(() =>
    expect(store.getState().queue).toMatchObject([{ fields: { pin: { planId: PLAN.id, x: 0.25, y: 0.75 } } }]),
  );
});

test('a label gives way to the pin below it, and pins on one spot are listed', async () => {
  await openPlan('Plans', [
    pinned('Over', 0.1, 0.2),
    pinned('Under', 0.1, 0.44),
    pinned('A', 0.8, 0.5),
    pinned('B', 0.8, 0.5),
  ]);
  await see('Under');
  expect(screen.queryByText('Over')).toBeNull();
  expect(screen.getByRole('button', { name: 'Over' })).toBeOnTheScreen();
  await press('2: A and 1 more');
  await see('At this spot');
  await see('B');
});
