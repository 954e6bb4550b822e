import { useLocalSearchParams } from 'expo-router';
import { ChargesScreen } from '@/components/money/charges-screen';

export default function ChargesRoute() {
  return <ChargesScreen {...useLocalSearchParams<{ month?: string; payment?: string }>()} />;
}
