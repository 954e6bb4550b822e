export { StaffLogScreen as default } from '@/components/settings/staff-log-screen';
