export { EventCreatedScreen as default } from '@/screens/organize/EventCreatedScreen';
