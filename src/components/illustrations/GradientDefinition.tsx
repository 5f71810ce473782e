import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import {
  ILLUSTRATION_GRADIENTS,
  type IllustrationGradientName,
} from '../../theme/illustrationColors';

interface GradientDefinitionProps {
  id: string;
  name: IllustrationGradientName;
}

export function GradientDefinition({ id, name }: GradientDefinitionProps): ReactElement {
  const [startColor, endColor] = ILLUSTRATION_GRADIENTS[name];
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
        <Stop offset="0" stopColor={startColor} />
        <Stop offset="1" stopColor={endColor} />
      </LinearGradient>
    </Defs>
  );
}
