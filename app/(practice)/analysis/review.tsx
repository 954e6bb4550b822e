import { useLocalSearchParams } from 'expo-router';
import { ReviewScreen } from '@/components/analysis/review-screen';

export default function ReviewRoute() {
  return <ReviewScreen {...useLocalSearchParams<{ client?: string }>()} />;
}
