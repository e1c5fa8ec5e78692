import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { ForecastButton } from './ForecastButton';
import { useWeatherWording } from './use-weather-wording';

export function WeatherCard() {
  const { colors } = useTheme();
  const weather = useWeatherWording();
  return (
    <ForecastButton weather={weather} style={[styles.card, { backgroundColor: colors.brand }]}>
      <Icon name={weather?.current.icon ?? 'thermometer'} size={34} color="onBrand" />
      <Text variant="heading" color="onBrand">
        {weather?.current.temperature ?? '–'}
      </Text>
      {weather && (
        <View style={styles.details}>
          <Text variant="label" color="onBrand">
            {weather.current.sky}
          </Text>
          <Text variant="label" color="onBrand">
            {weather.today?.temperature}
          </Text>
          <Text variant="caption" color="onBrand" style={styles.source}>
            {weather.source}
          </Text>
        </View>
      )}
    </ForecastButton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    // As tall as with its three lines, so that nothing moves when the forecast arrives.
    minHeight: 72,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.l,
  },
  details: { flexShrink: 1 },
  source: { fontSize: 12, lineHeight: 16 },
});
