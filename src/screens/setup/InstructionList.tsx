import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../hooks/createUseStyles';
import { iconSizes, radii, spacing } from '../../theme';

export function InstructionList({ instructions }: { instructions: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} role="list" style={styles.list}>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible role="listitem" style={styles.item}>
          <View style={styles.marker}>
            <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="bodySmall" style={styles.instruction}>
            {instruction}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  list: { gap: spacing.small },
  item: { flexDirection: 'row', gap: spacing.medium },
  marker: {
    width: iconSizes.large,
    height: iconSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  instruction: { flex: 1, marginTop: spacing.tiny },
}));
