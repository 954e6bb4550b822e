import { useLocalSearchParams } from 'expo-router';
import { InquiryScreen } from '@/components/inquiries/inquiry-screen';

export default function InquiryRoute() {
  return <InquiryScreen {...useLocalSearchParams<{ id: string }>()} />;
}
