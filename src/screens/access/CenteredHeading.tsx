import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface CenteredHeadingProps {
  title: string;
  message: string;
}

export function CenteredHeading({ title, message }: CenteredHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.extraSmall } });
