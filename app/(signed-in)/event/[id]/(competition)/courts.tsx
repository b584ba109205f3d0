export { CourtsScreen as default } from '@/screens/competition/CourtsScreen';
