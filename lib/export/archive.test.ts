import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { createInstance } from 'i18next';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import { createClient, ownerOf, russianPdf, saveEntry } from '@/test/server/support/practice';
import { newDevice } from '@/test/support/device';
import { attachFile } from '../files/attachments';
import ru from '../i18n/locales/ru.json';
import { dispatch } from '../sync/outbox';
import { writeArchive } from './archive';

const SLY_NAME = '=HYPERLINK("x");../Анна';
let files;

beforeAll(async () => {
  const device = await newDevice({ user: null }, { clock: () => Date.parse('2027-03-10T06:00Z') });
  const [sly, ...namesakes] = [
    createClient(SLY_NAME, { phones: ['+7 912 000-11-22'] }),
    createClient('Борис'),
    createClient('Борис'),
  ];
  const note = saveEntry('Первая строка\nвторая строка', { clientId: sly.id });
  const plan = {
    type: 'client',
    title: null,
    clientIds: [sly.id],
    durationMin: 50,
    videoLink: null,
    direction: 'income',
    amount: 3000_50,
    payerId: null,
    shares: null,
  };
  const repeat = { interval: 1, end: { by: 'count', count: 3 }, timeZone: 'Europe/Moscow' };
  const series = {
    type: 'meeting.create',
    id: randomUUID(),
    booking: { start: Date.parse('2026-12-24T21:30Z'), plan, repeat },
  };
  for (const action of [sly, ...namesakes, note, saveEntry('Мысль после супервизии'), series])
    await dispatch(device, action);
  await attachFile(device, note.id, ownerOf(sly.id), { name: 'Дневник.pdf', bytes: russianPdf });

  const t = await createInstance().init({
    lng: 'ru',
    showSupportNotice: false,
    resources: { ru: { translation: ru } },
  });
  const parts = [];
  await writeArchive(
    device,
    { t, language: 'ru', timeZone: 'Europe/Moscow' },
    (bytes) => parts.push(bytes),
    () => {},
  );
  files = Object.fromEntries(
    Object.entries(unzipSync(Buffer.concat(parts))).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString(),
    ]),
  );
});

const rowsOf = (name) => Papa.parse(files[name], { delimiter: ';', skipEmptyLines: true }).data;

test('tables open in Russian Excel, with local dates and decimal commas', () => {
  expect(files['meetings.csv']).toMatch(/^\uFEFFДата;Время;.*\r\n/);
  expect(
    rowsOf('meetings.csv')
      .slice(1)
      .map((row) => [row[0], row[1], row[8]].join(' ')),
  ).toEqual(['25.12.2026 00:30 3000,50', '01.01.2027 00:30 3000,50', '08.01.2027 00:30 3000,50']);
});

test('no cell runs as a formula', () => {
  const cells = Object.keys(files)
    .filter((name) => name.endsWith('.csv'))
    .flatMap(rowsOf)
    .flat();
  expect(cells).toContain(`'${SLY_NAME}`);
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
});

test('the calendar reads back with its names whole', () => {
  const events = ICAL.Component.fromString(files['calendar.ics']).getAllSubcomponents('vevent');
  expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual([
    SLY_NAME,
    SLY_NAME,
    SLY_NAME,
  ]);
  expect(events[0].getFirstPropertyValue('dtend').toString()).toBe('2026-12-24T22:20:00Z');
});

test('the journal has a safely named file for each client, which lists attachments but holds none', () => {
  expect(Object.keys(files).filter((name) => !/^\w+\.(csv|ics)$/.test(name))).toEqual([
    'journal/001 HYPERLINK x Анна.txt',
    'journal/002 Борис.txt',
    'journal/003 Борис.txt',
    'journal/000 Без клиента.txt',
  ]);
  expect(files['journal/001 HYPERLINK x Анна.txt']).toContain(
    'Первая строка\nвторая строка\nВложения: Дневник.pdf',
  );
  expect(files['journal/000 Без клиента.txt']).toContain('Мысль после супервизии');
});
