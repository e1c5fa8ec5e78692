import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { ForecastButton } from './ForecastButton';
import { useWeatherWording } from './use-weather-wording';

export function WeatherBadge() {
  const weather = useWeatherWording();
  return (
    <ForecastButton weather={weather} style={styles.badge}>
      <Inline>
        <Icon name={weather?.current.icon ?? 'thermometer'} size={30} color="primary" />
        <Text variant="title">{weather?.current.temperature ?? '–'}</Text>
      </Inline>
      {weather && (
        <Text variant="small" color="muted">
          {weather.source}
        </Text>
      )}
    </ForecastButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.s,
  },
});
