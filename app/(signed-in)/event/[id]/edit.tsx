export { EditEventScreen as default } from '@/screens/organize/EditEventScreen';
