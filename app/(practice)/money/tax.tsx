export { TaxScreen as default } from '@/components/money/tax-screen';
