import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientCard } from '../../components/GradientCard';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import {
  GRACE_PERIOD_MS,
  type GrantKind,
  type LicensedAccess,
} from '../../domain/licence/getAccess';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../i18n/dateFormat';
import { formatDuration, formatRemainingTime } from '../../i18n/durationFormat';
import { borderWidths, spacing } from '../../theme';

const KIND_ICONS: Record<GrantKind, IconName> = {
  trial: 'gift-outline',
  key: 'key-outline',
  subscription: 'calendar-check-outline',
};

/** The access in force: its kind, the time left and its end. */
export function LicenceCard({ access }: { access: LicensedAccess }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isAutoRenewing = useAppSelector(state => state.licence.isAutoRenewing);

  function describePeriod(): { countdown: string; dateLabel: string } {
    if (access.state === 'grace') {
      const countdown = formatRemainingTime(t, access.remainingMs + GRACE_PERIOD_MS);
      return { countdown, dateLabel: t('access.period.ended') };
    }
    if (access.kind === 'subscription' && isAutoRenewing) {
      const countdown = t('access.renewsIn', { duration: formatDuration(t, access.remainingMs) });
      return { countdown, dateLabel: t('access.period.renews') };
    }
    const countdown = formatRemainingTime(t, access.remainingMs);
    return { countdown, dateLabel: t('access.period.ends') };
  }

  const { countdown, dateLabel } = describePeriod();
  return (
    <GradientCard>
      <View accessible style={styles.summary}>
        <IconTile icon={KIND_ICONS[access.kind]} tone="onGradient" />
        <View style={styles.texts}>
          <Text variant="bodySmall" color="onPrimary">
            {t(access.state === 'grace' ? 'access.state.grace' : `access.kind.${access.kind}`)}
          </Text>
          <Text variant="title" color="onPrimary">
            {countdown}
          </Text>
        </View>
      </View>
      <View accessible style={styles.expiry}>
        <Text variant="bodySmall" color="onPrimary">
          {dateLabel}
        </Text>
        <Text variant="subheading" color="onPrimary">
          {formatDateTime(language, access.expiresAt)}
        </Text>
      </View>
    </GradientCard>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
  expiry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    paddingTop: spacing.medium,
    borderTopWidth: borderWidths.regular,
    borderTopColor: colors.onGradientOutline,
  },
}));
