import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { createUseStyles } from '../hooks/createUseStyles';
import { useAppSelector } from '../hooks/useAppSelector';
import { useSetRunning } from '../hooks/useSetRunning';
import { selectStatus } from '../redux/selectors/statusSelectors';
import { borderWidths, radii, sizes, spacing } from '../theme';
import { TabBarItem } from './TabBarItem';

/** The ring is green only while offers can be accepted. A problem also adds a badge. */
export function PowerButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useAppSelector(selectStatus);
  const isRunning = useAppSelector(state => state.settings.running);
  const setRunning = useSetRunning();
  const ring = status === 'running' || status === 'paused' ? status : 'problem';
  return (
    <TabBarItem
      role="button"
      testID="power-button"
      label={t(isRunning ? 'status.power.pause' : 'status.power.resume')}
      aria-valuetext={t(`status.name.${status}`)}
      onPress={() => setRunning(!isRunning)}
    >
      <View style={[styles.circle, styles[ring]]}>
        <Icon name={isRunning ? 'power' : 'play'} size="extraLarge" color="onPrimary" />
        {ring === 'problem' && (
          <View style={styles.badge}>
            <Icon name="exclamation-thick" size="small" color="onPrimary" />
          </View>
        )}
      </View>
    </TabBarItem>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  circle: {
    position: 'absolute',
    bottom: 0,
    width: sizes.powerButton,
    height: sizes.powerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: borderWidths.ring,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  running: { borderColor: colors.switchOn },
  paused: { borderColor: colors.pausedRing },
  problem: { borderColor: colors.problemRing },
  badge: {
    position: 'absolute',
    top: -spacing.small,
    end: -spacing.small,
    padding: spacing.tiny,
    borderRadius: radii.full,
    borderWidth: borderWidths.selected,
    borderColor: colors.page,
    backgroundColor: colors.destructive,
  },
}));
