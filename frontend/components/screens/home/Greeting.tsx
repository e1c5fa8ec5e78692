import { firstNameOf, partOfDay } from '@shift/domain/home/greeting';
import { WeatherBadge } from '@/components/screens/weather/WeatherBadge';
import { WeatherCard } from '@/components/screens/weather/WeatherCard';
import { Heading } from '@/components/ui/Heading';
import { useFormat, useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useNow } from '@/hooks/now';
import { useMe } from '@/hooks/session';

export function Greeting() {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const name = firstNameOf(useMe().member.name);
  return (
    <Heading
      title={t(`home.greeting.${partOfDay(format.time(now))}`, { name })}
      subtitle={format.date(now, 'long')}
      right={useHasColumns() ? <WeatherCard /> : <WeatherBadge />}
    />
  );
}
