import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';
import { iconSizes, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

const RIGHT_TO_LEFT_NAMES: Partial<Record<IconName, IconName>> = {
  'arrow-left': 'arrow-right',
  'chevron-right': 'chevron-left',
};

interface IconProps {
  /** The left-to-right name. Back arrows and chevrons are mirrored in Arabic. */
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 'medium', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useDirection() === 'rtl';
  return (
    <MaterialDesignIcons
      aria-hidden
      name={isRightToLeft ? (RIGHT_TO_LEFT_NAMES[name] ?? name) : name}
      size={iconSizes[size]}
      color={colors[color]}
    />
  );
}
