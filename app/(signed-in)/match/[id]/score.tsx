export { ScoreboardScreen as default } from '@/screens/scoring/ScoreboardScreen';
