import { useEffect, useRef } from 'react';
import { MINUTE } from '@/domain/time/days';
import { lockNow } from '@/lib/session/lock';
import { useOnAppState } from './use-on-app-state';

/** Long enough to pick a photo or copy a link in another app. */
const GRACE = MINUTE;

export function useAutoLock() {
  const leftAt = useRef<number | null>(null);
  // Android can drop the screens and keep the app running, and no return is seen then.
  useEffect(() => lockNow, []);
  useOnAppState((state) => {
    if (state === 'background') leftAt.current = Date.now();
    if (state !== 'active' || leftAt.current === null) return;
    if (Math.abs(Date.now() - leftAt.current) >= GRACE) lockNow();
    leftAt.current = null;
  });
}
