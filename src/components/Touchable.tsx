import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with a required role and the app's pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });
