import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { phone } from '../phone';

const TASK = 'jobcard-sync';
const SHORTEST_INTERVAL_MINUTES = 15;

// At module level, since the system runs it without showing the app.
TaskManager.defineTask(TASK, async () => {
  await phone.open();
  await phone.syncNow();
  const { session, sync } = phone.view();
  const failed = session.phase === 'unreadable' || sync.problem !== null;
  return failed ? BackgroundTask.BackgroundTaskResult.Failed : BackgroundTask.BackgroundTaskResult.Success;
});

/** Asks the system to wake the app now and then. It decides when, and may refuse. */
export const prepareBackground = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
