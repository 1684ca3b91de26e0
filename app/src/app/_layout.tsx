export { Shell as default } from '@/navigation/shell';
export { CrashScreen as ErrorBoundary } from '@/screens/error-screens';
