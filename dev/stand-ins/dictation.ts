import { getNetworkStateAsync } from 'expo-network';
import { Unreachable } from '@/lib/api';
import type { Audio } from '@/lib/services';
import { FIXED_TRANSCRIPT } from '../fixtures';

/** Like a real speech server, it is out of reach with no network. */
export async function transcribeToFixedText({ language }: Audio) {
  if (!(await getNetworkStateAsync()).isConnected) throw new Unreachable();
  return FIXED_TRANSCRIPT[language];
}
