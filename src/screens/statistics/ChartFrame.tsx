import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { BarChartPropsType } from 'react-native-gifted-charts';
import { DirectionView } from '../../components/DirectionView';

/** Bars only. Labels are the app's own text, which follows its font and direction. */
export const PLAIN_BAR_CHART_PROPS: BarChartPropsType = {
  hideAxesAndRules: true,
  disableScroll: true,
  disablePress: true,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: 0,
  initialSpacing: 0,
  endSpacing: 0,
};

interface ChartFrameProps {
  style: StyleProp<ViewStyle>;
  renderChart: (width: number) => ReactElement;
}

/** gifted-charts needs an explicit width and a left-to-right layout. */
export function ChartFrame({ style, renderChart }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <DirectionView
      aria-hidden
      testID="chart-frame"
      direction="ltr"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, style]}
    >
      {width > 0 && renderChart(width)}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
