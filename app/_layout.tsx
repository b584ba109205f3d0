export { RootLayout as default } from '@/screens/app/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/app/CrashScreen';
