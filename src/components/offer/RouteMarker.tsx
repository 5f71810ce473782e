import type { ReactElement } from 'react';
import { Icon } from '../Icon';

export const ROUTE_STOPS = ['pickup', 'destination'] as const;

interface RouteMarkerProps {
  stop: (typeof ROUTE_STOPS)[number];
  size: 'small' | 'medium';
}

export function RouteMarker({ stop, size }: RouteMarkerProps): ReactElement {
  return (
    <Icon
      name={stop === 'pickup' ? 'record-circle-outline' : 'map-marker'}
      color={`${stop}Marker`}
      size={size}
    />
  );
}
