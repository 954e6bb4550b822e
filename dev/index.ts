import { startApp } from '@/components/shell/start-app';
import { FIXED_TRANSCRIPT } from './fixtures';
import { purchaseOnDemand } from './stand-ins/billing';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? '',
  transcribe: async ({ language }) => FIXED_TRANSCRIPT[language],
  purchase: purchaseOnDemand,
});
