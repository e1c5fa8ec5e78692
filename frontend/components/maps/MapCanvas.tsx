import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PlainMap } from './PlainMap';
import type { Scene } from './scene';
import { StreetMap } from './StreetMap';

export function MapCanvas(scene: Scene) {
  // Google's map crashes an Android app that was built without a key.
  const hasStreets = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasStreets ? <StreetMap {...scene} /> : <PlainMap {...scene} />;
}
