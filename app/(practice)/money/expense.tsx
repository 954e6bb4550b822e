import { useLocalSearchParams } from 'expo-router';
import { ExpenseScreen } from '@/components/money/expense-screen';

export default function ExpenseRoute() {
  return <ExpenseScreen {...useLocalSearchParams<{ id?: string; day?: string }>()} />;
}
