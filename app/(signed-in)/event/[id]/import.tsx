export { RosterImportScreen as default } from '@/screens/admin/RosterImportScreen';
