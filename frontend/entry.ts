// Fast Refresh needs the runtime first.
import '@expo/metro-runtime';
import './head-start';
import 'expo-router/entry';
