import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import type { User } from '@/domain/api/account';
import type { Settings } from '@/domain/records';
import { isTimeZone } from '@/domain/time/zones';
import type { Locals } from '../db/locals';
import type { Device } from '../device';
import type { Audio } from '../services';
import type { BackgroundWork } from '../sync/background-work';

export type Obstacle =
  'otherTab' | 'keyMissing' | 'keyUnavailable' | 'notEncrypted' | 'tooNew' | 'failed';

/** The open practice, and the few facts about it that every screen needs. */
export type Practice = Pick<Locals, 'preferences' | 'about' | 'clockOffset' | 'signedOut'> & {
  device: Device;
  user: User;
  settings: Settings;
  /** False until the first pull has arrived. */
  pulled: boolean;
  demo: boolean;
  work: BackgroundWork | null;
  close(): Promise<void>;
};

type SessionState = {
  starting: boolean;
  obstacle: Obstacle | null;
  practice: Practice | null;
  hasLock: boolean;
  locked: boolean;
  justSignedIn: boolean;
};

export const useSession = create<SessionState>(() => ({
  starting: true,
  obstacle: null,
  practice: null,
  hasLock: false,
  locked: false,
  justSignedIn: false,
}));

export function deviceTimeZone() {
  const zone = getCalendars()[0]?.timeZone;
  return zone && isTimeZone(zone) ? zone : 'Europe/Moscow';
}

export const hasAccess = ({ user, clockOffset }: Practice, now: number) =>
  now + clockOffset < user.accessUntil;

export const transcribeOnServer = async (audio: Audio) =>
  (await useSession.getState().practice!.device.api.transcribe(audio)).text;
