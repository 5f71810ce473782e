import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';

export const rowStyles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.small },
});
