export { DevicesScreen as default } from '@/components/settings/devices-screen';
