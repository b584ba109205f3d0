export { MyScheduleScreen as default } from '@/screens/schedule/MyScheduleScreen';
