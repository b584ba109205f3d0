export { NewsScreen as default } from '@/screens/competition/NewsScreen';
