import { join } from 'node:path';
import { exportWebApp, ROOT } from '@/scripts/web';

export const DEV_WEB_DIR = process.env.E2E_WEB_DIR ?? join(ROOT, '.cache/dev-web');

/** Set E2E_WEB_DIR to reuse an export that is already made. */
export default async function exportApp() {
  if (!process.env.E2E_WEB_DIR) await exportWebApp('dev', DEV_WEB_DIR);
}
