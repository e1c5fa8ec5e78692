import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const scrollerStyles = StyleSheet.create({
  // The last day scrolls clear of the home bar.
  content: { paddingHorizontal: SPACE.l, paddingBottom: 48 },
});
