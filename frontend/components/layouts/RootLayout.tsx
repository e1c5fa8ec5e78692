import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ConfirmHost } from '@/components/modals/ConfirmHost';
import { ToastHost } from '@/components/modals/ToastHost';
import { DataProvider } from '@/contexts/DataProvider';
import { LookProvider } from '@/contexts/LookProvider';
import { useSession } from '@/hooks/session';
import { useStartUp } from '@/hooks/start-up';
import { loadLaterPages } from './later-page';

/** Who is there decides which pages exist. From any other address, the router goes to the first that does. */
function Pages() {
  const { status } = useSession();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'kiosk'}>
        <Stack.Screen name="kiosk" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(entrance)/welcome" />
        <Stack.Screen name="(entrance)/sign-in" />
        <Stack.Screen name="(entrance)/register" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'noBusiness'}>
        <Stack.Screen name="(entrance)/create-business" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'pending' || status === 'inactive'}>
        <Stack.Screen name="(entrance)/waiting" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' || status === 'noBusiness'}>
        <Stack.Screen name="(entrance)/join" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'kiosk'}>
        <Stack.Screen name="(entrance)/reset" />
      </Stack.Protected>
    </Stack>
  );
}

const prepareOwnPages = async (): Promise<unknown> => (await loadLaterPages()).restoreFirstPage();

export function RootLayout() {
  const isReady = useStartUp(prepareOwnPages);
  // Someone who is signed out gets the line for their first screen first.
  useEffect(() => {
    if (isReady) loadLaterPages().catch(() => undefined);
  }, [isReady]);

  return (
    <DataProvider>
      {isReady && (
        <LookProvider>
          <StatusBar style="light" />
          <Pages />
          <ToastHost />
          <ConfirmHost />
        </LookProvider>
      )}
    </DataProvider>
  );
}
