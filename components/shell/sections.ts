import { useLive } from '@/hooks/use-live';
import { readInquiryCounts } from '@/lib/queries/inquiries';

export const sections = [
  { name: 'index', path: '/', icon: 'sunny-outline' },
  { name: 'calendar', path: '/calendar', icon: 'calendar-outline' },
  { name: 'clients', path: '/clients', icon: 'people-outline' },
  { name: 'inquiries', path: '/inquiries', icon: 'mail-outline' },
  { name: 'money', path: '/money', icon: 'wallet-outline' },
] as const;

export const useNewInquiryCount = () => useLive(readInquiryCounts).data?.get('new') ?? 0;
