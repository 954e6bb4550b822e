import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escape from 'escape-html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { serveOnLoopback } from './loopback';

export type Mail = { to: string; subject: string; text: string; code?: string };

const pageOf = (mail: Mail[]) =>
  `<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="5"><title>Kreslo dev inbox</title>
  <body style="font:16px system-ui;max-width:640px;margin:24px auto"><h1>Dev inbox</h1>
  ${
    mail
      .map(
        ({ to, subject, text }) =>
          `<h3>${escape(to)}: ${escape(subject)}</h3><p style="white-space:pre-wrap">${escape(text)}</p>`,
      )
      .reverse()
      .join('<hr>') || 'No mail yet.'
  }`;

/** A real SMTP server that delivers nothing and shows what it got. */
export async function startInbox(onMail: (mail: Mail) => void = () => {}) {
  const mail: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const received = {
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          code: /: (\d{6})\n/.exec(text)?.[1],
        };
        mail.push(received);
        onMail(received);
        accept();
      }, accept);
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const page = await serveOnLoopback((_request, response) =>
    response.setHeader('content-type', 'text/html').end(pageOf(mail)),
  );

  return {
    mail,
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    pageUrl: page.url,
    codeFor: (address: string) => mail.findLast(({ to, code }) => to === address && code)?.code,
    stop() {
      smtp.close();
      page.stop();
    },
  };
}
