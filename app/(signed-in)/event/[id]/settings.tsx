export { EventSettingsScreen as default } from '@/screens/organize/EventSettingsScreen';
