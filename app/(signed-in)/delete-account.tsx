export { DeleteAccountScreen as default } from '@/screens/profile/DeleteAccountScreen';
