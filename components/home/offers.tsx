import { router } from 'expo-router';
import { ACCESS_WARNING } from '@/domain/access';
import { zoneOffset } from '@/domain/time/zones';
import { useLive } from '@/hooks/use-live';
import { useNow, useReadOnly } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act, setPreferences } from '@/lib/editing';
import { readConflictedCopies } from '@/lib/queries/home';
import { deviceTimeZone, useSession } from '@/lib/session/state';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { zoneName } from '../fields/zone-picker';
import { ConflictNotice } from '../journal/conflict-notice';

/** Things worth a word on Home, none of which blocks it. */
export function Offers() {
  const { t, format, language } = useWords();
  const { user, settings, preferences } = usePractice();
  const hasLock = useSession((session) => session.hasLock);
  const now = useNow();
  const [copy] = useLive(readConflictedCopies).data ?? [];
  const here = deviceTimeZone();
  if (useReadOnly()) return null;

  return (
    <>
      {copy && <ConflictNotice copyId={copy.id} />}
      {user.accessUntil - now <= ACCESS_WARNING && (
        <Notice
          icon="hourglass-outline"
          text={t('access.endsSoon', { date: format.date(user.accessUntil, 'long') })}
        >
          <Button small label={t('access.extend')} onPress={() => router.push('/access')} />
        </Notice>
      )}
      {zoneOffset(now, here) !== zoneOffset(now, settings.timeZone) &&
        preferences.declinedTimeZone !== here && (
          <Notice
            icon="globe-outline"
            text={t('zone.differs', {
              here: zoneName(here, language),
              practice: zoneName(settings.timeZone, language),
            })}
          >
            <Button
              small
              label={t('zone.switch')}
              onPress={() => act({ type: 'settings.update', patch: { timeZone: here } })}
            />
            <Button
              small
              tone="plain"
              label={t('zone.keep')}
              onPress={() => setPreferences({ declinedTimeZone: here })}
            />
          </Notice>
        )}
      {!hasLock && !preferences.lockOffered && (
        <Notice tone="quiet" icon="lock-closed-outline" text={t('lock.offer')}>
          <Button small label={t('lock.setUp')} onPress={() => router.push('/settings/lock')} />
          <Button
            small
            tone="plain"
            label={t('common.notNow')}
            onPress={() => setPreferences({ lockOffered: true })}
          />
        </Notice>
      )}
    </>
  );
}
