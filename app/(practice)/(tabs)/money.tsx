export { MoneyScreen as default } from '@/components/money/money-screen';
