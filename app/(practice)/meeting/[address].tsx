import { useLocalSearchParams } from 'expo-router';
import { MeetingScreen } from '@/components/meetings/meeting-screen';

export default function MeetingRoute() {
  return <MeetingScreen {...useLocalSearchParams<{ address: string }>()} />;
}
