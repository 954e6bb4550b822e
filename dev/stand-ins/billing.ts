import { randomUUID } from 'expo-crypto';
import { Alert, Platform } from 'react-native';
import type { Receipt } from '@/domain/api/services';
import { STAND_IN_STORE } from '../fixtures';

const ask = (question: string) =>
  new Promise<boolean>((resolve) => {
    if (Platform.OS === 'web') return resolve(window.confirm(question));
    Alert.alert(question, undefined, [
      { text: 'Refuse', onPress: () => resolve(false) },
      { text: 'Approve', onPress: () => resolve(true) },
    ]);
  });

export async function purchaseOnDemand(productId: string): Promise<Receipt | null> {
  if (!(await ask(`Stand-in store: approve ${productId}?`))) return null;
  return { store: STAND_IN_STORE, productId, receipt: `${productId}:${randomUUID()}` };
}
