import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useDirection } from '../../hooks/useDirection';
import { radii, sizes } from '../../theme';
import { ChartFrame, PLAIN_BAR_CHART_PROPS } from './ChartFrame';

/** Cancels the space that a horizontal chart reserves for axis labels, even hidden ones. */
const AXIS_LABEL_OFFSET = { shiftX: -65, shiftY: -27 };

interface ReasonBarProps {
  value: number;
  maxValue: number;
  color: string;
}

export function ReasonBar({ value, maxValue, color }: ReasonBarProps): ReactElement {
  const styles = useStyles();
  const isRightToLeft = useDirection() === 'rtl';
  return (
    <ChartFrame
      style={[styles.track, isRightToLeft && styles.mirrored]}
      renderChart={width => (
        <BarChart
          {...PLAIN_BAR_CHART_PROPS}
          {...AXIS_LABEL_OFFSET}
          horizontal
          yAxisAtTop
          data={[{ value, frontColor: color }]}
          maxValue={maxValue}
          width={width}
          height={sizes.progressTrack}
          barWidth={sizes.progressTrack}
          barBorderRadius={sizes.progressTrack / 2}
          spacing={0}
        />
      )}
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: { height: sizes.progressTrack, borderRadius: radii.full, backgroundColor: colors.fill },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
