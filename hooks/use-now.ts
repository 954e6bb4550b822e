import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { MINUTE } from '@/domain/time/days';
import { dayAt } from '@/domain/time/zones';
import { hasAccess } from '@/lib/session/state';
import { usePractice, useTimeZone } from './use-practice';

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;
const useClock = create(() => ({ now: thisMinute() }));
const tick = () => useClock.setState({ now: thisMinute() });

export function useTickingClock() {
  useEffect(() => {
    tick();
    const timer = setInterval(tick, 1000);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}

/** The time, to the minute. */
export const useNow = () => useClock(({ now }) => now);

export function useToday() {
  const timeZone = useTimeZone();
  return useClock(({ now }) => dayAt(now, timeZone));
}

export function useHasAccess() {
  const practice = usePractice();
  return useClock(() => hasAccess(practice, Date.now()));
}

export function useReadOnly() {
  const { demo } = usePractice();
  return !useHasAccess() || demo;
}
