import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { IconTile, type TileIcon } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: TileIcon;
  tone?: Tone;
  /** The smaller tile and lighter title of a settings list. */
  isCompact?: boolean;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A tile, a title and a trailing element, with no padding: a card's heading or a row's content. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  isCompact = false,
  isDestructive = false,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <IconTile
          icon={icon}
          tone={isDestructive ? 'danger' : tone}
          size={isCompact ? 'small' : 'medium'}
        />
      )}
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'bodyStrong' : 'subheading'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
