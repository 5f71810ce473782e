import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createUseStyles } from '../hooks/createUseStyles';
import { useDirection } from '../hooks/useDirection';
import { durationsMs, radii, spacing } from '../theme';

const TRACK_WIDTH = 46;
const THUMB_DIAMETER = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * spacing.tiny;

/** Only the indicator. `SwitchRow` is the control, so that the whole row is the touch target. */
export function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const onOffset = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? onOffset : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: durationsMs.short }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    flexDirection: 'row',
    padding: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.switchOff,
  },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
}));
