import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { syncInBackground } from './backgroundSync.js';
import { pushChannel } from './pushChannel.js';

jest.mock('expo-task-manager');
jest.mock('./backgroundSync.js', () => ({ syncInBackground: jest.fn() }));

// The task is defined as the module loads, since the system may start it with no screen.
const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

const anAlert = (id, fields) => ({
  id,
  kind: 'threshold',
  value: 1.27,
  rule: { series: 'movement', op: 'absGt', value: 1 },
  gauge: { label: 'North crack', unit: 'mm' },
  site: { name: 'Mill house' },
  ...fields,
});
const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

function syncBrings(alerts, preferences = {}) {
  syncInBackground.mockResolvedValue({ alerts, preferences });
  return runTask();
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('registering gives a token and starts the background task; unregistering stops it and clears the tray', async () => {
  const token = await pushChannel.register();
  expect(token).toMatch(/^local:./);
  expect(await pushChannel.register()).toBe(token);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  await pushChannel.unregister();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("an alert that a background sync brings is notified in the user's units", async () => {
  expect(await syncBrings([anAlert('a')], { units: { mm: 'in' } })).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(shown()).toMatchObject([
    { title: 'Threshold crossed: North crack', body: 'Movement is +0.05 in, beyond ±0.0394 in.\nMill house' },
  ]);
});

test('a kind that is switched off is not notified', async () => {
  const battery = anAlert('b', { kind: 'battery', rule: null, message: 'The battery is at 19%.' });
  await syncBrings([anAlert('a'), battery], { notifications: { threshold: false } });
  expect(shown()).toMatchObject([{ body: 'The battery is at 19%.\nMill house' }]);
});

test('many alerts at once make one notification', async () => {
  await syncBrings([...'abcd'].map((id) => anAlert(id)));
  expect(shown()).toMatchObject([{ title: '4 new alerts', body: 'North crack' }]);
});

test('with notifications denied nothing is shown, and handlers hear of alerts until they stop', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const heard = [];
  const stop = pushChannel.onMessage(({ id }) => heard.push(id));
  await syncBrings([anAlert('a')]);
  stop();
  await syncBrings([anAlert('b')]);
  expect([heard, shown()]).toEqual([['a'], []]);
});

test('a background sync that fails tells the system so', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  syncInBackground.mockRejectedValue(new Error('No connection'));
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  expect(warn).toHaveBeenCalledTimes(1);
});
