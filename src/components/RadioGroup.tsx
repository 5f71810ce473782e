import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface RadioGroupProps extends Pick<ViewProps, 'style' | 'children'> {
  /** For screen readers. */
  label: string;
}

/** Not collapsable, because view flattening would drop the role and the label. */
export function RadioGroup({ label, ...viewProps }: RadioGroupProps): ReactElement {
  return <View {...viewProps} collapsable={false} role="radiogroup" aria-label={label} />;
}
