import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

interface CenteredHeadingProps {
  title: string;
  message: string;
  variant?: 'heading' | 'title';
}

export function CenteredHeading({
  title,
  message,
  variant = 'heading',
}: CenteredHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignSelf: 'stretch', gap: spacing.extraSmall } });
