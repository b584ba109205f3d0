export { AdminScheduleScreen as default } from '@/screens/admin/AdminScheduleScreen';
