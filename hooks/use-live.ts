import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Reader } from '@/lib/db/database';
import { usePractice } from './use-practice';

/** `data` is undefined until the first answer, and keeps the last one while a new one is read. */
export type Live<T> = { data: T | undefined; error: unknown; refetch(): unknown };
type Query<T, Args extends unknown[]> = (reader: Reader, ...args: Args) => Promise<T>;

function useStoreQuery<T, Args extends unknown[]>(
  query: Query<T, Args>,
  args: Args,
  onAnyWrite: boolean,
): Live<T> {
  const { db } = usePractice().device;
  const navigation = useNavigation();
  const [result, setResult] = useState<{ data?: T; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const read = useEffectEvent(() => db.read((reader) => query(reader, ...args)));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    const state = { wanted: true, stale: true, reading: false };
    // A screen under another one waits until it is shown again.
    function refresh() {
      if (!state.wanted || !state.stale || state.reading || !navigation.isFocused()) return;
      Object.assign(state, { stale: false, reading: true });
      read()
        .then(
          (data) => ({ data, error: undefined }),
          (error: unknown) => ({ error }),
        )
        .then((outcome) => {
          if (state.wanted) setResult((last) => ({ ...last, ...outcome }));
          state.reading = false;
          refresh();
        });
    }
    const stopWatching = db.onChange(({ records }) => {
      if (records || onAnyWrite) state.stale = true;
      refresh();
    });
    const stopListening = navigation.addListener('focus', refresh);
    refresh();
    return () => {
      state.wanted = false;
      stopWatching();
      stopListening();
    };
  }, [db, navigation, query, argsKey, onAnyWrite, attempt]);

  return { data: result.data, error: result.error, refetch: () => setAttempt(attempt + 1) };
}

/** Reads the local store, and again whenever records change. Arguments must be plain JSON. */
export const useLive = <T, Args extends unknown[]>(query: Query<T, Args>, ...args: Args) =>
  useStoreQuery(query, args, false);

/** Like useLive, for queries that also read the Outbox, uploads or other state of this device. */
export const useLiveDevice = <T, Args extends unknown[]>(query: Query<T, Args>, ...args: Args) =>
  useStoreQuery(query, args, true);
