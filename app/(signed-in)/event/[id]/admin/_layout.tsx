export { AdminShell as default } from '@/screens/admin/AdminShell';
