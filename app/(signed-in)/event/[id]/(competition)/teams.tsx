export { TeamsScreen as default } from '@/screens/competition/TeamsScreen';
