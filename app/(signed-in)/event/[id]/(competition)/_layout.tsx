export { CompetitionShell as default } from '@/screens/competition/CompetitionShell';
