import { useLocalSearchParams } from 'expo-router';
import { ViewerScreen } from '@/components/attachments/viewer-screen';

export default function ViewerRoute() {
  return <ViewerScreen {...useLocalSearchParams<{ id: string }>()} />;
}
