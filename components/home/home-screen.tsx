import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useFirstSync } from '@/hooks/use-first-sync';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { capitalized } from '@/lib/i18n/formats';
import { newMeeting } from '@/lib/navigation';
import { readToday } from '@/lib/queries/home';
import { Chip } from '../common/chip';
import { Card, Row, TwoColumns } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Hint } from '../common/text';
import { HeaderActions } from '../shell/header-actions';
import { useNewInquiryCount } from '../shell/sections';
import { DayList } from './day-list';
import { FirstSync } from './first-sync';
import { LooseEnds } from './loose-ends';
import { MonthCard } from './month-card';
import { Offers } from './offers';
import { SyncBadge } from './sync-badge';

function Overview() {
  const { t } = useWords();
  const inquiries = useNewInquiryCount();
  const { finished } = useFirstSync();
  return (
    <>
      <Card gap="xs" style={styles.links}>
        <ListRow
          icon="mail-outline"
          label={t('home.inquiries')}
          end={<Chip tone={inquiries ? 'navy' : 'quiet'} label={String(inquiries)} />}
          onPress={() => router.navigate('/inquiries')}
        />
        <ListRow
          icon="book-outline"
          label={t('home.journal')}
          onPress={() => router.push('/journal')}
        />
      </Card>
      <MonthCard />
      {finished && <LooseEnds />}
      <Offers />
    </>
  );
}

export function HomeScreen() {
  const { t, format } = useWords();
  const { pulled, settings } = usePractice();
  const now = useNow();
  const today = useLive(readToday, now, settings.timeZone);

  return (
    <Screen
      root
      title={t('tabs.index')}
      actions={<HeaderActions addLabel={t('booking.new')} onAdd={() => newMeeting()} />}
      status={
        <Row style={styles.status}>
          <Hint fill>{capitalized(format.date(now, 'full'))}</Hint>
          <SyncBadge />
        </Row>
      }
    >
      <FirstSync />
      {pulled && (
        <Loaded live={today}>
          {(data) => <TwoColumns main={<DayList today={data} />} side={<Overview />} />}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Of a fixed height, so that the badge appearing never moves a button from under her thumb.
  status: { minHeight: layout.touch, marginTop: -space.xs, marginBottom: -space.m },
  links: { paddingVertical: 10 },
});
