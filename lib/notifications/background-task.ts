import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Services } from '../services';
import { boot } from '../session/lifecycle';
import { useSession } from '../session/state';
import { pull } from '../sync/pull';
import { announceNewInquiry } from './inquiries';

const TASK = 'kreslo-sync';

/** Must run as the bundle loads: the system starts the task without mounting any screen. */
export function syncInBackground(services: Services) {
  defineTask(TASK, async () => {
    try {
      // Starting again would throw away a sign-in form that is waiting for its code.
      const { starting, obstacle } = useSession.getState();
      if (starting || obstacle) await boot(services);
      const { practice } = useSession.getState();
      if (practice && !practice.demo) {
        await pull(practice.device);
        await announceNewInquiry(practice.device);
      }
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  void registerTaskAsync(TASK, { minimumInterval: 15 });
}
