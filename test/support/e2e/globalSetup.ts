export { startFullStack as default } from '@/test/support/testStack';
