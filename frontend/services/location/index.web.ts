import { fixOf, FIX_TIMEOUT_MS, inTime, type FixResult, type LocationFailure } from './fix';

function failureOf(error: GeolocationPositionError): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  return error.code === error.POSITION_UNAVAILABLE ? 'servicesOff' : 'timeout';
}

/** Asks the browser directly: expo-location would take one position for the permission and a second for the fix. */
export async function takeFix(): Promise<FixResult> {
  if (!window.isSecureContext) return { failure: 'insecure' };
  return inTime(
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        (position) => resolve(fixOf(position)),
        (error) => resolve({ failure: failureOf(error) }),
        { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
      ),
    ),
  );
}
