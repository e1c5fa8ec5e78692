import type { Weather } from '@shift/domain/api/weather';
import { skyOf, type Sky } from '@shift/domain/weather';
import type { IconName } from '@/components/ui/Icon';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useWeather } from '@/hooks/weather';

const ICONS: Record<Sky, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  freezingRain: 'weather-snowy-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning-rainy',
};

interface Conditions {
  icon: IconName;
  sky: string | undefined;
  /** 4°, or for a day −1° to 5° */
  temperature: string;
}

export interface WeatherWording {
  current: Conditions;
  today: Conditions | undefined;
  days: (Conditions & { date: string })[];
  source: string;
  isSample: boolean;
}

const degrees = (celsius: number): string => `${Math.round(celsius)}°`.replace('-', '−');

export function useWeatherWording(): WeatherWording | undefined {
  const t = useT();
  const today = useToday();
  const weather = useWeather();
  if (!weather) return undefined;

  function conditions(code: Weather['current']['code'], temperature: string): Conditions {
    const sky = skyOf(code);
    return { icon: sky ? ICONS[sky] : 'thermometer', sky: sky && t(`weather.sky.${sky}`), temperature };
  }

  const days = weather.days
    .filter(({ date }) => date >= today)
    .map(({ date, code, minC, maxC }) => ({
      date,
      ...conditions(code, t('weather.range', { min: degrees(minC), max: degrees(maxC) })),
    }));
  return {
    current: conditions(weather.current.code, degrees(weather.current.temperatureC)),
    today: days.find(({ date }) => date === today),
    days,
    source: weather.isSample ? t('weather.sample') : 'Open-Meteo',
    isSample: weather.isSample,
  };
}
