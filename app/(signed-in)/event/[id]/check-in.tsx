export { CheckInScreen as default } from '@/screens/organize/CheckInScreen';
