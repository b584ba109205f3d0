export { startDatabaseStack as default } from './testStack';
