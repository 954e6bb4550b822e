export { LockSettingsScreen as default } from '@/components/settings/lock-settings-screen';
