import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { getDayStart } from '@/domain/dateRange';
import { formatNumber } from '@/format/numberText';
import { formatDateRange, formatPattern } from '@/format/timeText';
import { colors } from '@/theme';
import type { Report, TrendRow } from '@/types/api';

const PLOT_HEIGHT = 96;
const PLOT_MARGIN = 8;
const MAX_LABEL_COUNT = 4;
const LABEL_WIDTH = 60;
/** How far a label can extend beyond the plot before the card clips it. The value axis adds room on the left. */
const LABEL_OVERHANG = { left: 19, right: 12 };
/** With more rows than this, only the selected one has a dot. */
const MAX_DOT_COUNT = 14;

/** Returns a round, even number that is at least value, so that the middle gridline is a whole number too. */
function getAxisMaximum(value: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(value / 2)));
  return Math.max(2, Math.ceil(value / step) * step);
}

function listGridValues(axisMaximum: number): number[] {
  return [axisMaximum, axisMaximum / 2, 0];
}

function getColumnCentre(index: number, columnCount: number, width: number): number {
  return ((index + 0.5) / columnCount) * width;
}

function getLabelLeft(centre: number, plotWidth: number): number {
  const maxLeft = plotWidth + LABEL_OVERHANG.right - LABEL_WIDTH;
  return Math.max(-LABEL_OVERHANG.left, Math.min(centre - LABEL_WIDTH / 2, maxLeft));
}

interface TrendChartProps {
  report: Report;
  onOpenPeriod: (row: TrendRow) => void;
}

export function TrendChart({ report: { trend, trendBucket }, onOpenPeriod }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [width, setWidth] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();
  const highestCount = Math.max(...trend.map(({ caseCount }) => caseCount));
  const selectedRow =
    trend.find(({ from }) => from === tappedDate) ?? trend.find(({ caseCount }) => caseCount === highestCount);
  const axisMaximum = getAxisMaximum(highestCount);
  const labelInterval = Math.ceil(trend.length / MAX_LABEL_COUNT);
  const formatValue = (row: TrendRow): string =>
    t('reports.trendValue', { period: formatDateRange(row, now), count: row.caseCount });
  const formatLabel = ({ from }: TrendRow): string =>
    formatPattern(getDayStart(from), t(trendBucket === 'month' ? 'time.shortMonthPattern' : 'time.datePattern'));

  return (
    <Card className="px-3 pb-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" variant="bodyStrong">
          {t(`reports.trend.${trendBucket}`)}
        </Text>
        {selectedRow && (
          <Pressable
            role="button"
            onPress={() => onOpenPeriod(selectedRow)}
            className="min-h-touch flex-row items-center active:opacity-70"
          >
            <Text variant="labelStrong" color="brand">
              {formatValue(selectedRow)}
            </Text>
            <Icon name="chevron-right" color="brand" />
          </Pressable>
        )}
      </View>
      <View className="flex-row gap-1">
        <View className="items-end justify-between" style={{ height: PLOT_HEIGHT + 2 * PLOT_MARGIN }}>
          {listGridValues(axisMaximum).map((value) => (
            <Text key={value} variant="caption" color="secondary" allowFontScaling={false}>
              {formatNumber(value)}
            </Text>
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <TrendPlot trend={trend} selectedRow={selectedRow} axisMaximum={axisMaximum} width={width} />
          <View className="h-4">
            {trend.map(
              (row, index) =>
                index % labelInterval === 0 && (
                  <View
                    key={row.from}
                    className="absolute"
                    style={{
                      width: LABEL_WIDTH,
                      left: getLabelLeft(getColumnCentre(index, trend.length, width), width),
                    }}
                  >
                    <Text variant="caption" color="secondary" allowFontScaling={false} className="text-center">
                      {formatLabel(row)}
                    </Text>
                  </View>
                ),
            )}
          </View>
          <View className="absolute inset-0 flex-row">
            {trend.map((row) => (
              <Pressable
                key={row.from}
                role="radio"
                aria-checked={row === selectedRow}
                aria-label={formatValue(row)}
                onPress={() => setTappedDate(row.from)}
                className="flex-1"
              />
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

interface TrendPlotProps {
  trend: TrendRow[];
  selectedRow?: TrendRow;
  axisMaximum: number;
  width: number;
}

function TrendPlot({ trend, selectedRow, axisMaximum, width }: TrendPlotProps): ReactNode {
  const getX = (index: number): number => getColumnCentre(index, trend.length, width);
  const getY = (count: number): number => PLOT_MARGIN + PLOT_HEIGHT * (1 - count / axisMaximum);
  const points = trend.map(({ caseCount }, index) => `${getX(index)},${getY(caseCount)}`).join(' ');
  const dotRadius = trend.length > MAX_DOT_COUNT ? 0 : 3;

  return (
    <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_MARGIN}>
      {listGridValues(axisMaximum).map((value) => (
        <Line
          key={value}
          x1={0}
          x2={width}
          y1={getY(value)}
          y2={getY(value)}
          stroke={value === 0 ? colors['input-border'] : colors.border}
        />
      ))}
      <Polygon
        points={`${getX(0)},${getY(0)} ${points} ${getX(trend.length - 1)},${getY(0)}`}
        fill={colors.brand}
        fillOpacity={0.1}
      />
      <Polyline points={points} fill="none" stroke={colors.brand} strokeWidth={2} strokeLinejoin="round" />
      {trend.map((row, index) => (
        <Circle
          key={row.from}
          cx={getX(index)}
          cy={getY(row.caseCount)}
          r={row === selectedRow ? 5 : dotRadius}
          fill={row === selectedRow ? colors.brand : colors.white}
          stroke={colors.brand}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
