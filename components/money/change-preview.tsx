import type { Action } from '@/domain/actions';
import type { MeetingChange } from '@/domain/actions/preview';
import { useBulkQuestions } from '@/hooks/use-bulk-questions';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import type { Reader } from '@/lib/db/database';
import { readPreview } from '@/lib/queries/booking';
import { peopleOf } from '@/lib/queries/people';
import { Folded } from '../common/folded';
import { Card, Column } from '../common/layout';
import { Heading, Hint, Text } from '../common/text';

async function readNamedPreview(reader: Reader, action: Action | null, now: number) {
  const preview = await readPreview(reader, action, now);
  return (
    preview && {
      ...preview,
      people: await peopleOf(
        reader,
        preview.changes.map(({ meeting }) => meeting),
      ),
    }
  );
}

type Props = {
  action: Action | null;
  /** What happens to one meeting, or null if it is not worth listing. */
  describe(change: MeetingChange): string | null;
  whenNone: string;
};

/** Shows what an action would do to the calendar, before she saves it. */
export function ChangePreview({ action, describe, whenNone }: Props) {
  const { t, format, name } = useWords();
  const { counted } = useBulkQuestions();
  const preview = useLive(readNamedPreview, action, useNow()).data;
  if (!preview || !action) return null;
  const changes = preview.changes.filter(describe);
  return (
    <Card gap="s">
      <Heading>{t('preview.title')}</Heading>
      <Hint>{changes.length ? counted(changes.length, preview.endless) : whenNone}</Hint>
      <Folded items={changes}>
        {(change) => (
          <Column key={change.meeting.id} gap="none">
            <Text size="small">
              {format.moment(change.meeting.start)} · {name.meeting(change.meeting, preview.people)}
            </Text>
            <Text size="label" ink="navy">
              {describe(change)}
            </Text>
          </Column>
        )}
      </Folded>
    </Card>
  );
}
