import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { fixOf, inTime, type FixResult } from './fix';

/** One foreground fix. Nothing else in the app touches the location. */
export async function takeFix(): Promise<FixResult> {
  if (!(await hasServicesEnabledAsync())) return { failure: 'servicesOff' };
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return { failure: 'denied' };
  if (permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced')
    return { failure: 'approximate' };
  return inTime(
    getCurrentPositionAsync({ accuracy: Accuracy.Highest }).then(fixOf, () => ({ failure: 'timeout' })),
  );
}
