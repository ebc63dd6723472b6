export { TabLayout as default } from '@/modules/shell';
