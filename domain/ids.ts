import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { parse, v5 } from 'uuid';

// Stored rows are named by these derivations, so none of them may ever change.
const NAMESPACE = parse('8f0c1c6e-52b1-4a57-9f4e-6b7265736c6f');

/** Two devices that derive an id from the same parts create the same row. */
export const derivedId = (...parts: (string | number)[]) => v5(parts.join('/'), NAMESPACE);

export const SETTINGS_ID = derivedId('settings');
export const PAGE_ID = derivedId('page');
export const builtInCategoryId = (name: string) => derivedId('category', name);
export const occurrenceId = (seriesId: string, slot: number) => derivedId(seriesId, slot);
export const summaryId = (clientId: string) => derivedId(clientId, 'summary');
export const conflictedCopyId = (itemId: string) => derivedId(itemId, 'copy');
export const convertedClientId = (inquiryId: string) => derivedId(inquiryId, 'client');
export const firstMeetingId = (inquiryId: string) => derivedId(inquiryId, 'meeting');
export const dismissalId = (key: string) => derivedId('dismissal', key);
export const ownEntryId = (meetingId: string, generation: number) =>
  derivedId(meetingId, 'entry', generation);

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const textHash = (text: string) => bytesToHex(sha256(utf8ToBytes(text))).slice(0, 32);

/** Every id that a value mentions, at any depth. */
export function idsIn(whole: unknown) {
  const ids: string[] = [];
  function visit(value: unknown) {
    if (typeof value === 'string' && ID_PATTERN.test(value)) ids.push(value);
    else if (value && typeof value === 'object') Object.values(value).forEach(visit);
  }
  visit(whole);
  return ids;
}
