import { byId, present } from '@/domain/collections';
import {
  chargesOf,
  isDirect,
  isFromPackage,
  payableCharges,
  paymentSummary,
} from '@/domain/money/charges';
import { totalOf } from '@/domain/money/totals';
import type { Meeting } from '@/domain/records';
import { dayAt } from '@/domain/time/zones';
import { counters } from '../db/indexing';
import { readCounters, readRecords } from '../db/records';
import type en from '../i18n/locales/en.json';
import { datedWithin, readCategories } from '../queries/money';
import { BYTE_ORDER_MARK, csvAmount, csvDay, csvLines, type Cell } from './csv';
import type { ExportFile, Source } from './source';

type Column = keyof typeof en.exportColumn;

async function* clients({ db, t, people }: Source) {
  const held = await db.read((reader) => readCounters(reader, counters.held));
  yield [...people.values()].map(({ id, name, alias, phones, email, messenger, status, tags }) => [
    name,
    alias,
    phones.join(', '),
    email,
    messenger,
    t(`clientStatus.${status}`),
    tags.join(', '),
    held.get(id) ?? 0,
  ]);
}

function statusOf({ t }: Source, { status, noShow }: Meeting) {
  if (status === 'scheduled') return t('export.scheduled');
  return status === 'held'
    ? t('meeting.held')
    : noShow
      ? t('meeting.noShow')
      : t('meeting.cancelled');
}

async function* meetings(source: Source) {
  const { t, format, name, people, timeZone } = source;
  for await (const year of source.years()) {
    yield year.meetings.map((meeting) => [
      csvDay(dayAt(meeting.start, timeZone)),
      format.time(meeting.start),
      meeting.durationMin,
      t(`meetingType.${meeting.type}`),
      meeting.title,
      meeting.clientIds.map((id) => name.client(id, people)).join(', '),
      statusOf(source, meeting),
      t(`direction.${meeting.direction}`),
      csvAmount(totalOf(chargesOf(meeting))),
      t(`payment.${paymentSummary(meeting).state}`),
      meeting.videoLink,
    ]);
  }
}

async function* money({ db, t, name, people, timeZone, years }: Source) {
  const categories = byId(await db.read(readCategories));
  for await (const year of years()) {
    yield year.meetings
      .flatMap(payableCharges)
      .map(({ meeting, clientId, amount, state, payment, isFee }) => [
        csvDay(dayAt(meeting.start, timeZone)),
        t(`direction.${meeting.direction}`),
        clientId ? name.client(clientId, people) : name.meeting(meeting, people),
        csvAmount(amount),
        t(`payment.${state}`),
        isDirect(payment) && csvDay(payment.paidOn),
        present([
          isFee && t('fee.unpaid.label'),
          isFromPackage(payment) && t('package.from'),
          isDirect(payment) && payment.receiptIssued && t('tax.issued'),
        ]).join(', '),
      ]);
    const expenses = await db.read((reader) => datedWithin(reader, 'expense', year.days));
    yield expenses.map(({ date, categoryId, amount, note }) => [
      csvDay(date),
      t('direction.expense'),
      name.category(categories.get(categoryId)),
      csvAmount(amount),
      t('payment.paid'),
      csvDay(date),
      note,
    ]);
  }
}

async function* packages({ db, name, people }: Source) {
  const all = await db.read((reader) => readRecords(reader, 'package'));
  yield all.map(({ paidOn, clientId, amount, size, spent }) => [
    csvDay(paidOn),
    name.client(clientId, people),
    csvAmount(amount),
    size,
    size - spent,
  ]);
}

async function* inquiries({ db, t, timeZone }: Source) {
  const all = await db.read((reader) => readRecords(reader, 'inquiry'));
  yield all.map(({ receivedAt, name, contact, message, status }) => [
    csvDay(dayAt(receivedAt, timeZone)),
    name,
    contact,
    message,
    t(`inquiryStatus.${status}`),
  ]);
}

export function tableFiles(source: Source): ExportFile[] {
  async function* lines(columns: Column[], rows: AsyncIterable<Cell[][]>) {
    yield BYTE_ORDER_MARK + csvLines([columns.map((column) => source.t(`exportColumn.${column}`))]);
    for await (const some of rows) yield csvLines(some);
  }
  const table = (name: string, columns: Column[], rows: AsyncIterable<Cell[][]>) => ({
    name: `${name}.csv`,
    parts: lines(columns, rows),
  });
  return [
    table(
      'clients',
      ['name', 'alias', 'phones', 'email', 'messenger', 'status', 'tags', 'sessions'],
      clients(source),
    ),
    table(
      'meetings',
      [
        'date',
        'time',
        'minutes',
        'type',
        'title',
        'clients',
        'status',
        'direction',
        'amount',
        'payment',
        'link',
      ],
      meetings(source),
    ),
    table(
      'money',
      ['date', 'direction', 'who', 'amount', 'payment', 'paidOn', 'note'],
      money(source),
    ),
    table('packages', ['paidOn', 'name', 'amount', 'size', 'left'], packages(source)),
    table('inquiries', ['date', 'name', 'contact', 'message', 'status'], inquiries(source)),
  ];
}
