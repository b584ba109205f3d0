export { BracketScreen as default } from '@/screens/competition/BracketScreen';
