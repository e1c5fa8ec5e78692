import { Linking, Platform } from 'react-native';

/** The app's page in the system settings or, on Android, the switch for location services. */
export async function openSettings(page: 'app' | 'locationServices' = 'app'): Promise<void> {
  if (page === 'locationServices' && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}
