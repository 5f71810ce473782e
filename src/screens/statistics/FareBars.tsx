import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { FareBucket } from '../../domain/statistics/computeFareBuckets';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { ChartFrame, PLAIN_BAR_CHART_PROPS } from './ChartFrame';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
/** The share of a bucket's width that its bar covers. */
const BAR_WIDTH_RATIO = 0.6;

interface FareBarsProps {
  buckets: FareBucket[];
  bestBucket: FareBucket;
}

export function FareBars({ buckets, bestBucket }: FareBarsProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useDirection() === 'rtl';

  function getBarColor(bucket: FareBucket): string {
    if (bucket === bestBucket) return colors.gradientStart;
    return bucket.totalFare === 0 ? colors.outline : colors.chartPaleBlue;
  }

  function renderChart(width: number): ReactElement {
    const bars = buckets.map(bucket => ({
      value: bucket.totalFare,
      frontColor: getBarColor(bucket),
    }));
    const bucketWidth = width / buckets.length;
    const barWidth = bucketWidth * BAR_WIDTH_RATIO;
    return (
      <View style={{ paddingStart: (bucketWidth - barWidth) / 2 }}>
        <BarChart
          {...PLAIN_BAR_CHART_PROPS}
          data={isRightToLeft ? bars.reverse() : bars}
          maxValue={bestBucket.totalFare}
          width={width}
          height={MAX_BAR_HEIGHT}
          minHeight={MIN_BAR_HEIGHT}
          barWidth={barWidth}
          barBorderRadius={Math.min(barWidth / 2, radii.small)}
          spacing={bucketWidth - barWidth}
        />
      </View>
    );
  }

  return <ChartFrame style={styles.frame} renderChart={renderChart} />;
}

const styles = StyleSheet.create({ frame: { height: MAX_BAR_HEIGHT } });
