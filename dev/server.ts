import { resolve } from 'node:path';
import type { Parts } from '@/server/context';
import { ReceiptRefused, type ReceiptVerifier } from '@/server/purchases/stores/verifier';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start';
import { DEV_MASTER_KEY, FIXED_TRANSCRIPT, STAND_IN_STORE } from './fixtures';
import { ensureDatabase } from './postgres';
import { startInbox, type Mail } from './stand-ins/inbox';
import { startProcessor } from './stand-ins/processor';
import { startSpeechServer } from './stand-ins/speech-server';

const standInStore: ReceiptVerifier = {
  async verify({ receipt, productId }) {
    if (!receipt.startsWith(`${productId}:`) || !/^[\w:-]{1,200}$/.test(receipt))
      throw new ReceiptRefused('receipt_invalid');
    return { transactionId: receipt, productId, quantity: 1 };
  },
};

type Environment = { DATABASE_URL: string; MEDIA_DIR: string } & Record<string, string | undefined>;

/** The real server, with stand-ins for mail, speech, the analysis processor and the stores. */
export async function startDevServer(
  environment: Environment,
  parts: Partial<Parts> = {},
  onMail?: (mail: Mail) => void,
) {
  await ensureDatabase(environment.DATABASE_URL);
  const inbox = await startInbox(onMail);
  const processor = await startProcessor();
  const speech = await startSpeechServer(FIXED_TRANSCRIPT.ru);
  const stopStandIns = () => [inbox, processor, speech].forEach((standIn) => standIn.stop());

  try {
    const settings = readSettings({
      MASTER_KEY: DEV_MASTER_KEY,
      PUBLIC_URL: `http://localhost:${environment.PORT}`,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Kreslo <hello@kreslo.test>',
      OPERATOR_NAME: 'Kreslo Dev',
      OPERATOR_CONTACT: 'hello@kreslo.test',
      ANALYSIS_URL: `${processor.url}/v1`,
      ANALYSIS_MODEL: 'stand-in',
      SPEECH_URL: `${speech.url}/inference`,
      PRICES:
        '{"access_1_month":690,"access_6_months":3490,"access_12_months":5990,"credits_30":490}',
      CODES_PER_IP_HOUR: '10000',
      LOG_LEVEL: 'warn',
      ...environment,
    });
    const server = await startServer(settings, {
      environment: 'development',
      pdfTextArguments: ['--import', 'tsx', resolve(__dirname, '../server/entries/pdf-text.ts')],
      demoFilesDir: resolve(__dirname, '../server/demo/files'),
      extraStores: { [STAND_IN_STORE]: standInStore },
      ...parts,
    });
    return { ...server, inbox, processor, stop: () => server.stop().finally(stopStandIns) };
  } catch (error) {
    stopStandIns();
    throw error;
  }
}
