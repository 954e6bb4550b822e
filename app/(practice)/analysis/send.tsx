import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense } from 'react';
import { Spinner } from '@/components/common/spinner';

// It brings the name tables of masking, which no other screen needs.
const SendScreen = lazy(() => import('@/components/analysis/send-screen'));

export default function SendRoute() {
  const params = useLocalSearchParams<{ kind?: string; entries?: string; client?: string }>();
  return (
    <Suspense fallback={<Spinner />}>
      <SendScreen {...params} />
    </Suspense>
  );
}
