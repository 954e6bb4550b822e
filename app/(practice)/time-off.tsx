import { useLocalSearchParams } from 'expo-router';
import { TimeOffScreen } from '@/components/calendar/time-off-screen';

export default function TimeOffRoute() {
  return <TimeOffScreen {...useLocalSearchParams<{ day?: string }>()} />;
}
