export { ExportScreen as default } from '@/components/settings/export-screen';
