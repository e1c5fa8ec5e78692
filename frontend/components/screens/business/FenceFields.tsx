import { FENCE_RADIUS_M } from '@shift/domain/business';
import type { Point } from '@shift/domain/clock/places';
import { parseCoordinates } from '@shift/domain/i18n/coordinates';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { FieldNote } from '@/components/forms/FieldNote';
import { NumberField } from '@/components/forms/NumberField';
import { ParsedField } from '@/components/forms/ParsedField';
import { FenceMap } from '@/components/maps/FenceMap';
import { LocationProblem } from '@/components/screens/clock/LocationProblem';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useAction } from '@/hooks/use-action';
import type { Form } from '@/hooks/use-form';
import { takeFix } from '@/services/location';
import type { LocationFailure } from '@/services/location/fix';

export interface FenceValues {
  centre: Point | null;
  radiusM: number | null;
}

export function FenceFields({ form }: { form: Form<FenceValues> }) {
  const t = useT();
  const [centre, radiusM] = useWatch({ control: form.control, name: ['centre', 'radiusM'] });
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const { min, max } = FENCE_RADIUS_M;

  const movePin = ({ lat, lng }: Point): void =>
    form.setValue('centre', { lat, lng }, { shouldDirty: true, shouldValidate: true });
  const locate = useAction(async () => {
    const result = await takeFix();
    setFailure('failure' in result ? result.failure : null);
    if ('fix' in result) movePin(result.fix);
  });

  return (
    <FieldGroup title={t('business.fence')}>
      <Text color="muted">{t('business.fenceText')}</Text>
      <Button
        kind="tonal"
        icon="crosshairs-gps"
        label={t('business.useMyLocation')}
        loading={locate.isPending}
        onPress={locate.run}
      />
      {failure && <LocationProblem failure={failure} />}
      {centre && (
        <View>
          <View style={styles.map}>
            <FenceMap
              fence={{ ...centre, radiusM: Math.min(Math.max(radiusM ?? min, min), max) }}
              height={240}
              onMovePin={movePin}
            />
          </View>
          <FieldNote hint={t('business.dragPin')} />
        </View>
      )}
      <ParsedField
        form={form}
        name="centre"
        label={t('business.coordinates')}
        hint={t('business.coordinatesHint')}
        parse={parseCoordinates}
        format={({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        unreadable={t('business.coordinatesHint')}
      />
      <NumberField
        whole
        form={form}
        name="radiusM"
        label={t('business.radius')}
        suffix="m"
        hint={t('business.radiusHint', { min, max })}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADIUS.m, overflow: 'hidden' },
});
