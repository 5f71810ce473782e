import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';
import type { StoreActions } from './useStoreActions';

/** The line below the plans, which ends in the Restore link. */
export function RenewalTerms({ actions }: { actions: StoreActions }): ReactElement {
  const { t } = useTranslation();
  const isRestoring = actions.runningType === 'restore';
  return (
    <View style={styles.row}>
      <Text variant="caption" color="secondaryText" style={styles.terms}>
        {t('access.plans.terms')}
      </Text>
      <Touchable
        role="button"
        aria-busy={isRestoring}
        disabled={actions.runningType !== null}
        onPress={() => actions.sendRequest({ type: 'restore' })}
        style={styles.link}
      >
        <Text variant="label" color="accent">
          {t(isRestoring ? 'access.purchase.restoring' : 'access.purchase.restore')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target supplies the space above and below the line.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.small,
  },
  terms: { flexShrink: 1 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
});
