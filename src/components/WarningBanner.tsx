import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WarningBannerProps {
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

/** A compact banner, pressed as a whole, for a problem other than the current status. */
export function WarningBanner({ icon, title, message, onPress }: WarningBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.banner}>
      <Icon name={icon} size="large" color="warning" />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    backgroundColor: tints.warning,
  },
  texts: { flex: 1 },
}));
