import type { ReactElement } from 'react';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';
import { Switch } from './Switch';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing' | 'isDestructive'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** For screen readers. Defaults to `title`. */
  label?: string;
}

export function SwitchRow({
  isOn,
  onChange,
  label,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label ?? contentProps.title}
      aria-checked={isOn}
      accessibilityHint={contentProps.subtitle}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} trailing={<Switch isOn={isOn} />} />
    </Touchable>
  );
}
