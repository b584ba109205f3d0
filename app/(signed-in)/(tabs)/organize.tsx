export { OrganizeScreen as default } from '@/screens/organize/OrganizeScreen';
