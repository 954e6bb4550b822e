import { phone } from '../support/phone';

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const getEnrolledLevelAsync = async () =>
  phone.hasScreenLock ? SecurityLevel.SECRET : SecurityLevel.NONE;

export async function authenticateAsync({ promptMessage }) {
  if (!promptMessage) throw new Error('`options.promptMessage` must be a non-empty string');
  if (!phone.hasScreenLock) return { success: false, error: 'not_enrolled' };
  return phone.recognisesOwner ? { success: true } : { success: false, error: 'user_cancel' };
}
