export { InquiriesScreen as default } from '@/components/inquiries/inquiries-screen';
