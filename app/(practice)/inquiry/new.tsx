export { NewInquiryScreen as default } from '@/components/inquiries/new-inquiry-screen';
