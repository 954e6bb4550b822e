import type { Receipt } from '@/domain/api/services';
import type { Language } from '@/domain/records';

export type Audio = { bytes: Uint8Array; mimeType: string; language: Language };

/** What an entry point hands to the app. */
export type Services = {
  /** Empty for the origin that served the web app. */
  apiUrl: string;
  transcribe(audio: Audio): Promise<string>;
  /** Null if the store refused or she backed out. Absent in a build with no store billing. */
  purchase?(productId: string): Promise<Receipt | null>;
};
