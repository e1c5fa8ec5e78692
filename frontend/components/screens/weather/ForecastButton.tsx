import { useState, type ReactNode } from 'react';
import { Linking, View, type StyleProp, type ViewStyle } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { DateColumn } from '@/components/ui/DateColumn';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/hooks/i18n';
import type { WeatherWording } from './use-weather-wording';

/** The data's licence asks for this link. */
const CREDIT_URL = 'https://open-meteo.com/';

interface Props {
  weather: WeatherWording | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the forecast's days and its source. Without weather it only shows its content. */
export function ForecastButton({ weather, style, children }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  if (!weather) {
    return (
      <View accessible role="img" aria-label={t('errors.weather_unavailable')} style={style}>
        {children}
      </View>
    );
  }
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touchable>
      {isOpen && (
        <Dialog
          title={weather.isSample ? weather.source : t('weather.title')}
          onClose={close}
          actions={[{ label: t('common.close'), onPress: close }]}
        >
          {weather.days.map(({ date, icon, sky, temperature }) => (
            <Inline key={date} gap="m">
              <DateColumn date={date} />
              <Icon name={icon} size={26} color="primary" />
              <Stack grow>
                <Text variant="caption">{sky}</Text>
              </Stack>
              <Text variant="strong">{temperature}</Text>
            </Inline>
          ))}
          {!weather.isSample && (
            <Button
              kind="text"
              size="small"
              label={t('weather.credit')}
              onPress={() => Linking.openURL(CREDIT_URL)}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
