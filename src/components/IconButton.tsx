import type { ReactElement } from 'react';
import { createUseStyles } from '../hooks/createUseStyles';
import { opacities, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** `square` is as high as a text field. */
  variant?: 'plain' | 'circle' | 'square';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size="large" />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.full, backgroundColor: colors.fill },
  square: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  disabled: { opacity: opacities.disabled },
}));
