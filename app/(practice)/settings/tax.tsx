export { TaxSettingsScreen as default } from '@/components/settings/tax-settings-screen';
