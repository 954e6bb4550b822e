import { useLocalSearchParams } from 'expo-router';
import { PriceScreen } from '@/components/money/price-screen';

export default function PriceRoute() {
  return <PriceScreen {...useLocalSearchParams<{ client?: string }>()} />;
}
