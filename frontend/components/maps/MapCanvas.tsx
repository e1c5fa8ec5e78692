import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PlainMap } from './PlainMap';
import { StreetMap } from './StreetMap';

// Google's map crashes an Android app that was built without a key.
const hasStreets = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const MapCanvas = hasStreets ? StreetMap : PlainMap;
