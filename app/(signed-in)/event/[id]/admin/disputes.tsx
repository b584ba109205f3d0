export { AdminDisputesScreen as default } from '@/screens/admin/AdminDisputesScreen';
