export { CreateEventScreen as default } from '@/screens/organize/CreateEventScreen';
