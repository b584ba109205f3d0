export { MatchScreen as default } from '@/screens/match/MatchScreen';
