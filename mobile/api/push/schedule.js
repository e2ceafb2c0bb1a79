import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'hairline-sync';
// The shortest that Android allows. Both systems take it as a minimum, and choose the moment themselves.
const MINUTES_BETWEEN = 15;

/** Runs `job` now and then while the app is closed. Call this as the bundle loads: no screen is mounted then. */
export function defineSchedule(job) {
  TaskManager.defineTask(TASK, async () => {
    try {
      await job();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  return {
    start: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN }),
    stop: () => BackgroundTask.unregisterTaskAsync(TASK),
  };
}
