export { MatchesScreen as default } from '@/screens/competition/MatchesScreen';
