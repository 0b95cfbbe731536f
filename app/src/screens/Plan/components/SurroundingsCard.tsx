import type { Surroundings } from '@overto/domain/plan/planEvent';
import type { Day } from '@overto/domain/time/days';
import type { LucideIcon } from 'lucide-react-native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { usePorts } from '../../../hooks/usePorts';
import { useWords } from '../../../hooks/useWords';
import { useTheme } from '../../../theme/theme';
import { unitsOf } from '../units';

function Fact({
  icon,
  label,
  text,
}: {
  icon: LucideIcon;
  label: string;
  text: string;
}): ReactElement {
  return (
    <Row top gap="m">
      <Icon of={icon} ink="accent" />
      <Column fill gap="hair">
        <Text variant="label">{label}</Text>
        <Text variant="meta" ink="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

export function SurroundingsCard({
  surroundings,
  day,
}: {
  surroundings: Surroundings;
  day: Day;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { colors, tones } = useTheme();
  const ports = usePorts();
  const units = unitsOf(ports.locale().region);
  const { name, centre, weather, daylight, nearby, credits } = surroundings;
  const month = new Date(day).toLocaleDateString(words.tag, { month: 'long', timeZone: 'UTC' });

  return (
    <Card gap="m" title={name}>
      {weather && (
        <Fact
          icon={CloudSun}
          label={t('plan.weather.label', { month, city: weather.city })}
          text={t('plan.weather.text', {
            high: units.temperature(weather.highCelsius),
            low: units.temperature(weather.lowCelsius),
            count: weather.wetDays,
          })}
        />
      )}
      {daylight && (
        <Fact
          icon={Sunrise}
          label={t('plan.daylight.label', { day: words.date(day, 'bare') })}
          text={t('plan.daylight.text', {
            sunrise: words.time(daylight.sunrise),
            sunset: words.time(daylight.sunset),
          })}
        />
      )}
      {nearby.length > 0 && (
        <Fact
          icon={MapPin}
          label={t('plan.nearby')}
          text={nearby
            .map(place => `${place.name} (${units.distance(place.kilometres)})`)
            .join(', ')}
        />
      )}
      {ports.PlaceMap && (
        <ports.PlaceMap
          centre={centre}
          places={nearby}
          look={{ land: colors.page, water: tones.working.fill, pin: colors.accent }}
        />
      )}
      <Text variant="meta" ink="muted">
        {t('plan.credits', { sources: credits.join('; ') })}
      </Text>
    </Card>
  );
}
