export { ScoresScreen as default } from '@/screens/scores/ScoresScreen';
