import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { SnapshotInspection } from '../../domain/capture/inspectSnapshot';
import type { Currency } from '../../domain/money';
import type { OfferScreen } from '../../domain/parsing/ParsedScreen';
import { formatDistance, formatMinutes, formatMoney } from '../../i18n/offerFormat';
import { spacing } from '../../theme';

const VERDICT_STYLES = {
  readable: { icon: 'check-circle-outline', tone: 'success' },
  incomplete: { icon: 'alert-circle-outline', tone: 'danger' },
  idle: { icon: 'information-outline', tone: 'warning' },
  unavailable: { icon: 'timer-off-outline', tone: 'warning' },
} as const;

const FIELD_NAMES = [
  'fare',
  'pickupMin',
  'distanceKm',
  'pickup',
  'destination',
  'acceptControl',
] as const;

function getVerdict({ screen, missingFields }: SnapshotInspection): keyof typeof VERDICT_STYLES {
  if (screen.kind !== 'offer') return screen.kind;
  return missingFields.length === 0 ? 'readable' : 'incomplete';
}

/** A field that was not found is `''`. */
function formatFields(
  t: TFunction,
  { fields, acceptControl }: OfferScreen,
  currency: Currency,
): Record<(typeof FIELD_NAMES)[number], string> {
  const { fare, pickupMin, distanceKm, pickup, destination } = fields;
  return {
    fare: fare === null ? '' : formatMoney(t, fare, currency),
    pickupMin: pickupMin === null ? '' : formatMinutes(t, pickupMin),
    distanceKm: distanceKm === null ? '' : formatDistance(t, distanceKm),
    pickup,
    destination,
    acceptControl: acceptControl ? t('capture.detail.found') : '',
  };
}

export function ParseResult({ inspection }: { inspection: SnapshotInspection }): ReactElement {
  const { t } = useTranslation();
  const { screen, currency, missingFields } = inspection;
  const verdict = getVerdict(inspection);
  const values = screen.kind === 'offer' ? formatFields(t, screen, currency) : null;
  return (
    <>
      <Banner
        {...VERDICT_STYLES[verdict]}
        title={t(`capture.detail.verdict.${verdict}.title`)}
        message={t(`capture.detail.verdict.${verdict}.body`)}
      />
      {values && (
        <RowGroup>
          {FIELD_NAMES.map(name => (
            <View key={name} accessible testID={`field-${name}`} style={styles.row}>
              <Text variant="bodySmall" color="secondaryText">
                {t(`capture.detail.fields.${name}`)}
              </Text>
              {values[name] === '' ? (
                <Pill
                  icon="close"
                  tone={missingFields.some(field => field === name) ? 'danger' : 'neutral'}
                  label={t('capture.detail.notFound')}
                />
              ) : (
                <Text variant="bodyStrong" style={styles.value}>
                  {values[name]}
                </Text>
              )}
            </View>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.large,
    paddingVertical: spacing.small,
  },
  value: { flexShrink: 1 },
});
