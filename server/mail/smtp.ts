import { createTransport } from 'nodemailer';
import type { Core } from '../context';
import type { Settings } from '../settings';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Core['sendMail'] {
  const url = new URL(SMTP_URL);
  const defaults = {
    // A code opens an account, so it crosses a network only under TLS.
    requireTLS: !LOOPBACK.includes(url.hostname),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 15_000,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  return async ({ to, ...letter }) => {
    await transport.sendMail({ ...letter, from: MAIL_FROM, to: { name: '', address: to } });
  };
}
