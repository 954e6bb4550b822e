export { PublicPageScreen as default } from '@/components/settings/public-page-screen';
