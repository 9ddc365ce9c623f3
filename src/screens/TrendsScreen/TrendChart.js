import { DashPathEffect, Line as Rule, useFont } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { axisTicks, dateLabels, METRICS } from '../../lacrosse';
import { FONT_FILES, useColors } from '../../theme';

const AXIS_FONT =
  Platform.OS === 'web'
    ? Asset.fromModule(FONT_FILES.Roboto_400Regular).uri
    : FONT_FILES.Roboto_400Regular;

const CROWDED = 40;

/** Games are evenly spaced in the order played, so two on one day each get their own point. */
export default function TrendChart({ points, metric, benchmarkValue }) {
  const colors = useColors();
  const font = useFont(AXIS_FONT, 12);
  const { unit, ceiling } = METRICS[metric];
  const data = points.map(({ value }, order) => ({ order, value }));
  const marks = axisTicks(
    [...data.map(({ value }) => value), benchmarkValue ?? data[0].value],
    ceiling,
  );
  const dates = dateLabels(points);
  const axis = { font, labelColor: colors.caption, lineColor: colors.divider, lineWidth: 1 };
  const isCrowded = data.length > CROWDED;

  return (
    <CartesianChart
      data={data}
      xKey="order"
      yKeys={['value']}
      // Left out, an axis would span only its labeled values.
      domain={{ x: [0, data.length - 1], y: [marks[0], marks.at(-1)] }}
      domainPadding={{ left: 30, right: 30, top: 10, bottom: 10 }}
      xAxis={{
        ...axis,
        lineWidth: 0,
        tickValues: [...dates.keys()],
        tickCount: dates.size,
        formatXLabel: (order) => dates.get(order) ?? '',
      }}
      yAxis={[
        {
          ...axis,
          tickValues: marks,
          tickCount: marks.length,
          formatYLabel: (value) => `${value}${unit}`,
        },
      ]}
    >
      {({ points: plotted, chartBounds, yScale }) => (
        <>
          {benchmarkValue !== undefined && (
            <Rule
              p1={{ x: chartBounds.left, y: yScale(benchmarkValue) }}
              p2={{ x: chartBounds.right, y: yScale(benchmarkValue) }}
              color={colors.benchmarkLine}
              strokeWidth={2}
            >
              <DashPathEffect intervals={[7, 5]} />
            </Rule>
          )}
          <Line points={plotted.value} color={colors.chartLine} strokeWidth={isCrowded ? 1 : 2.5} />
          <Scatter points={plotted.value} color={colors.chartLine} radius={isCrowded ? 2 : 4.5} />
        </>
      )}
    </CartesianChart>
  );
}
