import { useLocalSearchParams } from 'expo-router';
import { BookingScreen } from '@/components/booking/booking-screen';

export default function BookingRoute() {
  return (
    <BookingScreen
      {...useLocalSearchParams<{
        meeting?: string;
        like?: string;
        inquiry?: string;
        client?: string;
        day?: string;
        minutes?: string;
      }>()}
    />
  );
}
