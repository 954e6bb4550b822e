export { SectionTabs as default } from '@/components/shell/section-tabs';
