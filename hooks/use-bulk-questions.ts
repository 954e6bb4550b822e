import type { Action } from '@/domain/actions';
import type { MeetingChange } from '@/domain/actions/preview';
import { present, unique } from '@/domain/collections';
import type { ScopedAction } from '@/domain/forms/scoped-edits';
import { hasDirectPayment } from '@/domain/money/charges';
import type { Meeting } from '@/domain/records';
import { ask } from '@/lib/feedback';
import { readClashes, readPreview } from '@/lib/queries/booking';
import { peopleOf } from '@/lib/queries/people';
import { usePractice } from './use-practice';
import { useWords } from './use-words';

const CLASH_DATES_SHOWN = 4;

/** The questions that come before a change to many meetings. */
export function useBulkQuestions() {
  const { device, settings } = usePractice();
  const { t, format, name } = useWords();

  const preview = (action: Action) =>
    device.db.read((reader) => readPreview(reader, action, device.clock()));

  async function listed(meetings: Meeting[]) {
    const people = await device.db.read((reader) => peopleOf(reader, meetings));
    return meetings.map(
      (meeting) => `${format.moment(meeting.start)} · ${name.meeting(meeting, people)}`,
    );
  }

  const counted = (count: number, endless: boolean) =>
    endless ? t('scope.endless', { count }) : t('common.meetings', { count });

  async function clashNote(changes: MeetingChange[]) {
    const moved = present(
      changes.map(
        ({ before, after }) =>
          after?.status === 'scheduled' &&
          (after.start !== before?.start || after.durationMin > before.durationMin) &&
          after,
      ),
    );
    const proposal = {
      starts: moved.map(({ start }) => start),
      durationMin: moved[0]?.durationMin ?? 0,
      ownIds: changes.map(({ meeting }) => meeting.id),
    };
    const { meetings } = await device.db.read((reader) =>
      readClashes(reader, proposal, settings.timeZone),
    );
    const dates = unique(meetings.map(({ start }) => format.date(start)));
    const shown =
      dates.slice(0, CLASH_DATES_SHOWN).join(', ') +
      (dates.length > CLASH_DATES_SHOWN ? ` +${dates.length - CLASH_DATES_SHOWN}` : '');
    return shown && t('scope.clashes', { dates: shown });
  }

  return {
    preview,
    listed,
    counted,

    /** Asks "only this / this and following / all", unless there is just one way. */
    async chooseScope(title: string, meeting: Meeting, ways: ScopedAction[]) {
      if (ways.length === 1) return { ...ways[0]!, meetings: [meeting] };
      const choices = [];
      for (const way of ways) {
        const { changes = [], endless = false } = (await preview(way.action)) ?? {};
        // A package moving its places along is no part of what she is choosing.
        const own = changes.filter((change) =>
          way.scope === 'this'
            ? change.meeting.id === meeting.id
            : change.meeting.occurrence?.seriesId === meeting.occurrence?.seriesId,
        );
        choices.push({
          label: t(`scope.${way.scope}`),
          detail: present([counted(own.length, endless), await clashNote(own)]).join('\n'),
          value: { ...way, meetings: own.map((change) => change.meeting) },
        });
      }
      const reprices = ways.some(
        ({ action }) => action.type === 'series.edit' && 'amount' in action.patch,
      );
      const text = present([t('scope.heldStay'), reprices && t('scope.paidStay')]).join(' ');
      return ask({ title, text, choices });
    },

    /** Whether the money for cancelled meetings was returned. Undefined if she backs out. */
    async askRefund(meetings: Meeting[]) {
      const paid = meetings.filter(hasDirectPayment);
      if (!paid.length) return false;
      return ask({
        title: t('refund.title'),
        lines: await listed(paid),
        choices: [
          { label: t('refund.keep'), value: false },
          { label: t('refund.return'), value: true },
        ],
      });
    },
  };
}
