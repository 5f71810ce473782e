import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { DirectionContext, useDirection, type Direction } from '../hooks/useDirection';

interface DirectionViewProps extends ViewProps {
  /** Defaults to the inherited direction, which a modal's separate window must set again. */
  direction?: Direction;
}

/** Sets the layout direction at run time. `I18nManager` needs a reload, which stops the pipeline. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  const inheritedDirection = useDirection();
  const dir = direction ?? inheritedDirection;
  return (
    <DirectionContext value={dir}>
      <View {...{ ...viewProps, dir }} style={[style, { direction: dir }]} />
    </DirectionContext>
  );
}
