import { startApp } from './components/shell/start-app';
import { transcribeOnServer } from './lib/session/state';

startApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', transcribe: transcribeOnServer });
