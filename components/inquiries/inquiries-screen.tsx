import { router } from 'expo-router';
import { useState } from 'react';
import { inquiryStatuses, type Inquiry } from '@/domain/records';
import { useLive } from '@/hooks/use-live';
import { usePaging } from '@/hooks/use-paging';
import { useSelection } from '@/hooks/use-selection';
import { useWide } from '@/hooks/use-wide';
import { useWords } from '@/hooks/use-words';
import { useDeleting } from '@/lib/deleting';
import { readInquiries } from '@/lib/queries/inquiries';
import { Button } from '../common/button';
import { CardButton } from '../common/card-button';
import { EmptyState } from '../common/empty-state';
import { Row } from '../common/layout';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Segments } from '../common/segments';
import { SplitView } from '../common/split-view';
import { Text } from '../common/text';
import { Excerpt } from '../journal/excerpt';
import { HeaderActions } from '../shell/header-actions';
import { useNewInquiryCount } from '../shell/sections';
import { InquiryScreen } from './inquiry-screen';
import { NotificationOffer } from './notification-offer';

export function InquiriesScreen() {
  const { t, format, name } = useWords();
  const wide = useWide();
  const [status, setStatus] = useState<Inquiry['status']>('new');
  const [selected, setSelected] = useSelection();
  const { count, moreAfter } = usePaging();
  const inquiries = useLive(readInquiries, status, count);
  const deleting = useDeleting(({ ids }) => ids);

  const row = (inquiry: Inquiry) => (
    <CardButton
      selected={wide && inquiry.id === selected}
      onPress={() => (wide ? setSelected(inquiry.id) : router.push(`/inquiry/${inquiry.id}`))}
    >
      <Row top>
        <Text size="strong" fill>
          {name.person(inquiry)}
        </Text>
        <Text size="detail" ink="muted">
          {format.moment(inquiry.receivedAt)}
        </Text>
      </Row>
      <Excerpt text={inquiry.message || inquiry.contact} lines={2} />
    </CardButton>
  );

  const list = (
    <Screen
      root
      fixed
      title={t('tabs.inquiries')}
      subtitle={t('inquiries.waiting', { waiting: useNewInquiryCount() })}
      actions={
        <HeaderActions addLabel={t('inquiries.new')} onAdd={() => router.push('/inquiry/new')} />
      }
    >
      <Segments
        label={t('clients.status')}
        options={inquiryStatuses}
        labelOf={(option) => t(`inquiryFilter.${option}`)}
        value={status}
        onChange={setStatus}
      />
      <NotificationOffer />
      <Loaded live={inquiries}>
        {(shown) => (
          <List
            data={shown.filter(({ id }) => !deleting.includes(id))}
            keyExtractor={({ id }) => id}
            onEndReached={moreAfter(shown)}
            renderItem={({ item }) => row(item)}
            ListEmptyComponent={
              <EmptyState
                icon="mail-open-outline"
                title={t('inquiries.empty')}
                text={t('inquiries.emptyText')}
              >
                <Button
                  small
                  tone="sand"
                  label={t('page.title')}
                  onPress={() => router.push('/settings/public-page')}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );

  return (
    <SplitView
      list={list}
      detail={
        selected && (
          <InquiryScreen key={selected} id={selected} onLeavePane={() => setSelected(undefined)} />
        )
      }
      placeholder={t('inquiries.choose')}
    />
  );
}
