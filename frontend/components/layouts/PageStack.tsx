import { Stack } from 'expo-router';
import { PageBoundary } from './PageBoundary';

export function PageStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <PageBoundary>{children}</PageBoundary>}
    />
  );
}
