export { AdminRosterScreen as default } from '@/screens/admin/AdminRosterScreen';
