export { AdminOverviewScreen as default } from '@/screens/admin/AdminOverviewScreen';
