import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { present } from '@/domain/collections';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { useDeleting } from '@/lib/deleting';
import { entryTime } from '@/lib/queries/entries';
import {
  search,
  searchKinds,
  type Hit,
  type SearchKind,
  type SearchResults,
} from '@/lib/queries/search';
import { Button } from '../common/button';
import { CardButton } from '../common/card-button';
import { EmptyState } from '../common/empty-state';
import { Row } from '../common/layout';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { MarkedText } from '../common/marked-text';
import { Screen } from '../common/screen';
import { Heading, Text } from '../common/text';
import { SearchField } from '../fields/search-field';

const FIRST_HITS = 10;

function HitCard({ hit, results }: { hit: Hit; results: SearchResults }) {
  const { t, format, name } = useWords();
  const { discreet } = usePractice().preferences;
  const [open = '', close = ''] = t('common.quoted', { quote: '' });

  function caption() {
    switch (hit.kind) {
      case 'client':
        return { title: name.person(hit.record), aside: t(`clientStatus.${hit.record.status}`) };
      case 'inquiry':
        return { title: name.person(hit.record), aside: format.date(hit.record.receivedAt) };
      case 'entry':
        return {
          title: name.entry(hit.record, results),
          aside: format.date(entryTime(hit.record, results.meetings)),
        };
      case 'attachment': {
        const holder = results.holders.get(hit.record.entryId);
        return {
          title: present([name.file(hit.record), holder && name.entry(holder, results)]).join(
            ' · ',
          ),
          aside: format.date(hit.record.createdAt),
        };
      }
    }
  }

  const { title, aside } = caption();
  return (
    <CardButton onPress={() => router.push(`/${hit.kind}/${hit.id}`)}>
      <Row top>
        <Text size="strong" ink="navy" fill>
          {title}
        </Text>
        <Text size="detail" ink="muted">
          {aside}
        </Text>
      </Row>
      {!discreet && (
        <MarkedText
          size="small"
          parts={[{ text: open, marked: false }, ...hit.snippet, { text: close, marked: false }]}
        />
      )}
    </CardButton>
  );
}

type Line = { key: string; kind: SearchKind } & (
  { type: 'heading' | 'more' } | { type: 'hit'; hit: Hit }
);

export function SearchScreen() {
  const { t } = useWords();
  const [{ typed, count }, setQuery] = useState({ typed: '', count: FIRST_HITS });
  const deleting = useDeleting(({ ids }) => ids);

  const linesOf = ({ hits }: SearchResults) =>
    searchKinds.flatMap((kind) =>
      present<Line>([
        hits[kind].length > 0 && { key: kind, kind, type: 'heading' },
        ...hits[kind]
          .slice(0, count)
          .map(
            (hit) =>
              !deleting.includes(hit.id) && ({ key: hit.id, kind, type: 'hit', hit } as const),
          ),
        hits[kind].length > count && { key: `more ${kind}`, kind, type: 'more' },
      ]),
    );

  return (
    <Screen fixed title={t('search.title')}>
      <SearchField
        autoFocus
        label={t('search.label')}
        value={typed}
        onChange={(text) => setQuery({ typed: text, count: FIRST_HITS })}
      />
      <Loaded live={useLive(search, typed, count + 1)}>
        {(results) => (
          <List
            data={linesOf(results)}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            ListEmptyComponent={
              results.text ? (
                <EmptyState
                  icon="search-outline"
                  title={t('search.nothing')}
                  text={t('search.nothingText')}
                />
              ) : (
                <EmptyState
                  icon="search-outline"
                  title={t('search.start')}
                  text={t('search.startText')}
                />
              )
            }
            renderItem={({ item }) => {
              if (item.type === 'hit') return <HitCard hit={item.hit} results={results} />;
              if (item.type === 'heading')
                return <Heading>{t(`searchGroup.${item.kind}`)}</Heading>;
              return (
                <Button
                  small
                  tone="plain"
                  label={t('search.more')}
                  onPress={() => setQuery({ typed, count: count * 3 })}
                />
              );
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
