export { HoursScreen as default } from '@/components/money/hours-screen';
