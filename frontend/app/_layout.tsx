export { CrashScreen as ErrorBoundary } from '@/components/layouts/CrashScreen';
export { RootLayout as default } from '@/components/layouts/RootLayout';
