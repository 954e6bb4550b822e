import { useLocalSearchParams } from 'expo-router';
import { ClientScreen } from '@/components/clients/client-screen';

export default function ClientRoute() {
  return <ClientScreen {...useLocalSearchParams<{ id: string }>()} />;
}
