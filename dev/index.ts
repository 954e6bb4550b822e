import { startApp } from '@/components/shell/start-app';
import { purchaseOnDemand } from './stand-ins/billing';
import { transcribeToFixedText } from './stand-ins/dictation';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? '',
  transcribe: transcribeToFixedText,
  purchase: purchaseOnDemand,
});
