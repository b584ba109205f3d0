export { TabsLayout as default } from '@/screens/app/TabsLayout';
