export { CategoriesScreen as default } from '@/components/money/categories-screen';
