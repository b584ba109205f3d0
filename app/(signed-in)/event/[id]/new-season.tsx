export { NewSeasonScreen as default } from '@/screens/organize/NewSeasonScreen';
