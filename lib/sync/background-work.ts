import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { LONG_POLL_SECONDS } from '@/domain/api/sync';
import { forgetOrphanJobs, runAnalysisJobs } from '../analysis/jobs';
import { isApiError, Unreachable } from '../api';
import { writeLocals } from '../db/locals';
import type { Device } from '../device';
import { forgetErasedRecordings, transcribeWaiting } from '../dictation/recordings';
import { removeOrphanFiles, uploadDue } from '../files/attachments';
import { deliverReceipts } from '../purchases';
import type { Services } from '../services';
import { startLoop } from './loop';
import { backfillPortion, pull } from './pull';
import { pushDue } from './push';

type SyncStatus = {
  connection: 'online' | 'offline' | 'outdated' | 'failing';
  upload: { id: string; share: number } | null;
};

export const useSyncStatus = create<SyncStatus>(() => ({ connection: 'online', upload: null }));
const setConnection = (connection: SyncStatus['connection']) =>
  useSyncStatus.setState({ connection });

type Events = { onSignedOut(): void; onLost(): void };

export type BackgroundWork = ReturnType<typeof startBackgroundWork>;

/** Each kind of work has its own loop, so a slow upload or a failing push never delays a pull. */
export function startBackgroundWork(device: Device, services: Services, events: Events) {
  let longPoll = new AbortController();
  let listening = false;

  function onFailure(error: unknown) {
    if (error instanceof Unreachable) setConnection('offline');
    else if (isApiError(error, 'unauthorized')) events.onSignedOut();
    else if (isApiError(error, 'device_lost')) events.onLost();
    else if (isApiError(error, 'upgrade_required')) setConnection('outdated');
  }

  function restartPull() {
    listening = false;
    longPoll.abort();
    puller.nudge();
  }

  const loop = (turn: () => Promise<number | void>) =>
    startLoop(
      async () => (await turn()) ?? Infinity,
      (error) => {
        onFailure(error);
        // A long poll hangs quietly on a dead network, so it is asked to look again.
        if (error instanceof Unreachable && listening) restartPull();
      },
    );

  const pusher = loop(() => pushDue(device));
  const uploads = loop(() => uploadDue(device, (upload) => useSyncStatus.setState({ upload })));
  const sweeper = loop(async () => {
    await removeOrphanFiles(device);
    await forgetErasedRecordings(device);
    await forgetOrphanJobs(device);
  });
  const analysis = loop(() => runAnalysisJobs(device, pusher.nudge));
  const dictation = loop(() => transcribeWaiting(device, services, pusher.nudge));
  const receipts = loop(() => deliverReceipts(device));
  const backfill = loop(async () => ((await backfillPortion(device)) ? 0 : Infinity));
  const about = loop(async () => {
    const reply = await device.api.about();
    await device.db.write(async (tx) => writeLocals(tx, { about: reply }));
  });
  const followers = [pusher, uploads, sweeper, analysis, dictation, receipts, backfill, about];

  const puller = startLoop(
    async (afterFailure) => {
      const { signal } = (longPoll = new AbortController());
      try {
        await pull(device, { wait: listening ? LONG_POLL_SECONDS : 0, signal });
      } catch (error) {
        if (signal.aborted) return 0;
        throw error;
      }
      listening = true;
      setConnection('online');
      if (afterFailure) for (const follower of followers) follower.nudge();
      else
        for (const follower of [pusher, uploads, sweeper, analysis, receipts, backfill])
          follower.resume();
      return 0;
    },
    (error) => {
      listening = false;
      setConnection('failing');
      onFailure(error);
    },
  );

  function syncNow() {
    restartPull();
    for (const follower of followers) follower.nudge();
  }
  const subscriptions = [
    addNetworkStateListener(syncNow),
    AppState.addEventListener('change', (state) => state === 'active' && syncNow()),
  ];

  return {
    syncNow,
    afterEdit() {
      for (const each of [pusher, uploads, sweeper, analysis]) each.nudge();
    },
    afterRecording: dictation.nudge,
    stop() {
      for (const each of [puller, ...followers]) each.stop();
      for (const subscription of subscriptions) subscription.remove();
      longPoll.abort();
      useSyncStatus.setState(useSyncStatus.getInitialState());
    },
  };
}
