import { Stack } from 'expo-router';

export function PageStack() {
  return <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />;
}
