import { useLocalSearchParams } from 'expo-router';
import { PackageScreen } from '@/components/money/package-screen';

export default function PackageRoute() {
  return <PackageScreen {...useLocalSearchParams<{ client?: string }>()} />;
}
