import { randomBytes } from 'node:crypto';

/** The least that the release's server needs in order to start. */
export const releaseSettings = (storage, inbox) => ({
  ...storage,
  MASTER_KEY: randomBytes(32).toString('hex'),
  PORT: '0',
  PUBLIC_URL: 'https://kreslo.test',
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: 'hello@kreslo.test',
  OPERATOR_NAME: 'Operator',
  OPERATOR_CONTACT: 'hello@kreslo.test',
  PGPASSWORD: process.env.PGPASSWORD,
});
