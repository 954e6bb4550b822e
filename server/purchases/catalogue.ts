import type { Product } from '@/domain/api/services';
import type { Settings } from '../settings';

const products = [
  { id: 'access_1_month', months: 1, credits: 0 },
  { id: 'access_6_months', months: 6, credits: 0 },
  { id: 'access_12_months', months: 12, credits: 0 },
  { id: 'credits_30', months: 0, credits: 30 },
];

export const catalogueFor = ({ PRICES }: Settings): Product[] =>
  products.map((product) => {
    const roubles = PRICES[product.id];
    return { ...product, price: roubles ? Math.round(roubles * 100) : null };
  });
