import { Redirect, type Href } from 'expo-router';
import { useSession } from '@/hooks/session';
import type { Session } from '@/services/session/session-state';

const FIRST_PAGE: Record<Session['status'], Href> = {
  loading: '/',
  member: '/',
  kiosk: '/kiosk',
  signedOut: '/welcome',
  noBusiness: '/create-business',
  pending: '/waiting',
  inactive: '/waiting',
};

/** Goes to the first page of whoever is there. */
export function ToStart() {
  return <Redirect href={FIRST_PAGE[useSession().status]} />;
}
