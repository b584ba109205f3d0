export { StandingsScreen as default } from '@/screens/competition/StandingsScreen';
