export { AdminPayoutsScreen as default } from '@/screens/admin/AdminPayoutsScreen';
