import { Circle, DashPathEffect, Line as Rule, useFont } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { axisTicks, dateLabels, formatNumber, METRICS } from '../../lacrosse';
import { FONT_FILES, useColors } from '../../theme';

const AXIS_FONT =
  Platform.OS === 'web'
    ? Asset.fromModule(FONT_FILES.Roboto_400Regular).uri
    : FONT_FILES.Roboto_400Regular;

const CROWDED = 40;

/** Games are evenly spaced in the order played, so two on one day each get their own point. */
export default function TrendChart({ points, metric, benchmarkValue, tapped, onTap }) {
  const xScale = useRef(null);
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

  const tapNearest = ({ nativeEvent: { locationX } }) => {
    const index = Math.round(xScale.current?.invert(locationX) ?? 0);
    onTap(Math.min(Math.max(index, 0), data.length - 1));
  };

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponder={() => true}
      onResponderRelease={tapNearest}
    >
      <CartesianChart
        onScaleChange={(scale) => (xScale.current = scale)}
        data={data}
        xKey="order"
        yKeys={['value']}
        // Without a domain, an axis would span only its labeled values.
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
            formatYLabel: (value) => `${formatNumber(value)}${unit}`,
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
            <Line
              points={plotted.value}
              color={colors.chartLine}
              strokeWidth={isCrowded ? 1 : 2.5}
            />
            <Scatter points={plotted.value} color={colors.chartLine} radius={isCrowded ? 2 : 4.5} />
            {plotted.value[tapped] && (
              <Circle
                cx={plotted.value[tapped].x}
                cy={plotted.value[tapped].y}
                r={9}
                color={colors.text}
                style="stroke"
                strokeWidth={2}
              />
            )}
          </>
        )}
      </CartesianChart>
    </View>
  );
}

// Touches stop at the frame, so that their place is measured from its corner.
const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'box-only' } });
