import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ROUTE_STOPS, RouteMarker } from '../../components/offer/RouteMarker';
import { Text } from '../../components/Text';
import type { Offer } from '../../domain/offer/Offer';
import { createUseStyles } from '../../hooks/createUseStyles';
import { borderWidths, radii, spacing } from '../../theme';

export function RouteCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {ROUTE_STOPS.map(stop => (
        <View key={stop} accessible style={styles.stop}>
          <View style={styles.markerColumn}>
            <RouteMarker stop={stop} size="medium" />
            {stop === 'pickup' && <View style={styles.connector} />}
          </View>
          <View style={[styles.texts, stop === 'pickup' && styles.pickupTexts]}>
            <Text variant="caption" color="secondaryText">
              {t(`history.detail.${stop}`)}
            </Text>
            <Text
              variant={offer[stop] ? 'subheading' : 'body'}
              color={offer[stop] ? 'text' : 'secondaryText'}
            >
              {offer[stop] || t('offer.notShown')}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { gap: spacing.extraSmall },
  stop: { flexDirection: 'row', gap: spacing.medium },
  markerColumn: { width: spacing.huge, alignItems: 'center', gap: spacing.extraSmall },
  connector: {
    flexGrow: 1,
    width: borderWidths.selected,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  texts: { flex: 1 },
  pickupTexts: { paddingBottom: spacing.medium },
}));
