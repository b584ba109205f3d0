export { AdminBracketScreen as default } from '@/screens/admin/AdminBracketScreen';
