import { startInbox } from '@/dev/stand-ins/inbox';
import { startMemoryServer } from '@/dev/stand-ins/memory-server';
import { createMailer } from '@/server/mail/smtp';
import { startTestServer } from '../../support/server';

export async function startInMemory() {
  const inbox = await startInbox();
  const clock = { offset: 0, now: () => Date.now() + clock.offset };
  const sendMail = createMailer({ SMTP_URL: inbox.smtpUrl, MAIL_FROM: 'hello@kreslo.test' });
  const server = await startMemoryServer({ sendMail, now: clock.now });
  return { ...server, inbox, clock, stop: () => server.stop().finally(inbox.stop) };
}

/** Every storage that must keep the sign-in and sync contract. */
export const backends = [
  ['memory', startInMemory],
  ['PostgreSQL', startTestServer],
];
