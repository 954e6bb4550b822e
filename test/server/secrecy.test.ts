import { expect, test } from 'vitest';
import { createClient, openPractice, outcomeOf, photo, saveEntry } from './support/practice';
import { bundledRelease } from './support/release';
import { dumpDatabase, mediaBytes, runSql } from './support/stored';

const install = bundledRelease();

test('no name, note, code or token is in a dump, the media folder or the log', async () => {
  const { start, settings, processor, inbox } = await install();
  const server = await start();
  const practice = await openPractice(server);
  const { api, email, token } = practice;
  const note = 'Снилась бессонница\n    at insomnia';

  const clientId = await practice.act(
    createClient('Аглая Zvereva', { phones: ['+7 912 000-11-22'] }),
  );
  const entryIds = [await practice.act(saveEntry(note, { clientId }))];
  await practice.attach(Buffer.concat([photo, Buffer.from(note)]), { name: 'Аглая.jpg' });
  await practice.act({ type: 'page.update', patch: { enabled: true } });
  await fetch(`${server.url}/p/${practice.user.publicPageSlug}?from=Zvereva`, {
    method: 'POST',
    body: new URLSearchParams({ name: 'Аглая', contact: '@Zvereva', message: note, consent: 'on' }),
  });
  expect(await practice.records('inquiry')).toHaveLength(1);
  await fetch(`${server.url}/api/Zvereva`);
  await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: note,
  });
  await api.analyse({ kind: 'analysis', entryIds, text: note });
  processor.mode = 'refuse';
  expect(await outcomeOf(api.analyse({ kind: 'analysis', entryIds, text: note }))).toBe(
    'analysis_failed',
  );
  await api.requestConfirmation({ act: 'export' });

  const dump = await dumpDatabase(settings);
  const media = await mediaBytes(settings);
  await runSql(settings, 'alter table records add check (false) not valid');
  expect(await outcomeOf(practice.act(saveEntry(note)))).toBe('internal');
  const { output: log } = await server.signal('SIGTERM');

  expect(dump).toMatch(/INSERT INTO public\.codes[^]*INSERT INTO public\.records/);
  expect(media.length).toBeGreaterThan(photo.length);
  expect(log).toMatch(/analysis failed[^]*"internal"/);
  for (const secret of ['Аглая', 'Zvereva', '000-11-22', 'бессонница', 'insomnia', email, token]) {
    for (const place of [dump, media, log]) {
      expect(place.includes(secret), secret).toBe(false);
      // A dump writes binary columns in hex.
      expect(place.includes(Buffer.from(secret).toString('hex')), secret).toBe(false);
    }
  }
  for (const { code } of inbox.mail.filter((mail) => mail.code))
    expect(dump + log).not.toMatch(
      new RegExp(`(?<![\\w.:])${code}\\b|${Buffer.from(code).toString('hex')}`),
    );
});

test('a failure of mail is logged by its kind, without the address, and can be tried again at once', async () => {
  const { start, inbox } = await install();
  const server = await start({ SMTP_URL: `${inbox.smtpUrl}?requireTLS=true` });
  for (let count = 0; count < 2; count++)
    expect(await outcomeOf(openPractice(server, 'zvereva@example.org'))).toBe('mail_failed');
  const { output } = await server.signal('SIGTERM');
  expect(output).toContain('mail_failed ETLS');
  expect(output).not.toContain('zvereva');
});
