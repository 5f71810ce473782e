import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Language } from '../../domain/settings/Settings';
import type { FareBucket } from '../../domain/statistics/computeFareBuckets';
import type { Period } from '../../domain/statistics/period';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLanguage } from '../../hooks/useLanguage';
import { formatShortDate, formatShortWeekday, formatTime } from '../../i18n/dateFormat';

interface AxisFormat {
  bucketsPerLabel: number;
  formatLabel: (language: Language, time: number) => string;
}

const AXIS_FORMATS: Record<Period, AxisFormat> = {
  today: { bucketsPerLabel: 6, formatLabel: (_language, time) => formatTime(time) },
  last7Days: { bucketsPerLabel: 1, formatLabel: formatShortWeekday },
  last30Days: { bucketsPerLabel: 8, formatLabel: formatShortDate },
};

/** Eight weekday names do not fit a narrow window. */
const NARROW_WEEK_FORMAT: AxisFormat = {
  bucketsPerLabel: 1,
  formatLabel: (_language, time) => String(new Date(time).getDate()),
};

interface TimeAxisProps {
  buckets: FareBucket[];
  period: Period;
}

/** A label that spans several buckets starts under the first, which it names. */
export function TimeAxis({ buckets, period }: TimeAxisProps): ReactElement {
  const language = useLanguage();
  const isNarrowWeek = useIsNarrowWindow() && period === 'last7Days';
  const { bucketsPerLabel, formatLabel } = isNarrowWeek ? NARROW_WEEK_FORMAT : AXIS_FORMATS[period];
  return (
    <View style={styles.axis}>
      {buckets.map(
        ({ startTime }, index) =>
          index % bucketsPerLabel === 0 && (
            <Text
              key={startTime}
              variant="caption"
              color="secondaryText"
              isCentered={bucketsPerLabel === 1}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ flex: Math.min(bucketsPerLabel, buckets.length - index) }}
            >
              {formatLabel(language, startTime)}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row' } });
