import { LAYOUT } from '@daysheaf/config';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { useColours } from '../theme/ThemeProvider.js';

const HEIGHT = 168;
// Leaves room for the dot at the end of the line.
const INSET = 5;

function listPaths({ points, zeroY, targetY, todayX, evenPace }, width) {
  const getX = (x) => (INSET + x * (width - 2 * INSET)).toFixed(1);
  const getY = (y) => (HEIGHT - INSET - y * (HEIGHT - 2 * INSET)).toFixed(1);
  const drawRule = (y) => `M${getX(0)} ${getY(y)}H${getX(1)}`;
  const steps = points.map(({ x, y }) => `H${getX(x)}V${getY(y)}`);
  const line = `M${getX(0)} ${getY(zeroY)}${steps.join('')}`;
  return {
    area: `${line}V${getY(zeroY)}Z`,
    axis: drawRule(zeroY),
    today: todayX !== null && `M${getX(todayX)} ${getY(1)}V${HEIGHT}`,
    target: drawRule(targetY),
    evenPace:
      evenPace &&
      `M${getX(evenPace.startX)} ${getY(zeroY)}L${getX(evenPace.endX)} ${getY(targetY)}`,
    line,
    dot: `M${getX(points.at(-1).x)} ${getY(points.at(-1).y)}h0.1`,
  };
}

const getPathStyles = (colours, tone) => ({
  area: { fill: colours[tone], fillOpacity: 0.12 },
  axis: { stroke: colours.controlBorder },
  today: { stroke: colours.text, strokeDasharray: '1 4', strokeWidth: 1.5 },
  target: { stroke: colours.textMuted },
  evenPace: { stroke: colours.textMuted, strokeDasharray: '5 6', strokeWidth: 1.5 },
  line: { stroke: colours[tone], strokeWidth: 2.5 },
  dot: { stroke: colours[tone], strokeWidth: 2 * INSET - 1 },
});

const LEGEND = [
  { name: 'line', label: 'Logged', sample: 'M2 7H20' },
  { name: 'evenPace', label: 'Even pace', sample: 'M2 7H20' },
  { name: 'today', label: 'Today', sample: 'M16 1V14' },
];

const Stroke = memo(function Stroke(props) {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
});

const Caption = (props) => <Text variant="caption" tone="textMuted" {...props} />;

const Legend = memo(function Legend({ tone, hasEvenPace, hasToday }) {
  const pathStyles = getPathStyles(useColours(), tone);
  const isShown = { line: true, evenPace: hasEvenPace, today: hasToday };
  return (
    <Stack direction="wrap" gap="ms" style={styles.legend}>
      {LEGEND.filter(({ name }) => isShown[name]).map(({ name, label, sample }) => (
        <Stack key={name} direction="row" gap="xs">
          <Svg width={22} height={14}>
            <Stroke d={sample} {...pathStyles[name]} />
          </Svg>
          <Caption>{label}</Caption>
        </Stack>
      ))}
    </Stack>
  );
});

/**
 * A cumulative line against its target. `chart` is a `GoalChart` of core, and `description` its
 * text equivalent.
 */
const ProgressChart = ({ chart, description, targetLabel, firstLabel, lastLabel, tone }) => {
  const pathStyles = getPathStyles(useColours(), tone);
  // The first frame stretches a drawing of this width, instead of waiting for the layout.
  const [width, setWidth] = useState(LAYOUT.formMaxWidth);
  const paths = listPaths(chart, width);
  return (
    <Stack accessible role="img" aria-label={description} gap="xs">
      <View
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${width} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {Object.entries(paths).map(
            ([name, path]) => path && <Stroke key={name} d={path} {...pathStyles[name]} />,
          )}
        </Svg>
        <Caption
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={[styles.target, { bottom: INSET + 2 + chart.targetY * (HEIGHT - 2 * INSET) }]}
        >
          {targetLabel}
        </Caption>
      </View>
      <Stack direction="wrap" style={styles.dates}>
        <Caption>{firstLabel}</Caption>
        <Caption>{lastLabel}</Caption>
      </Stack>
      <Legend tone={tone} hasEvenPace={Boolean(paths.evenPace)} hasToday={Boolean(paths.today)} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  plot: { height: HEIGHT, marginTop: 20 },
  target: { position: 'absolute', left: INSET, right: INSET },
  dates: { justifyContent: 'space-between', paddingHorizontal: INSET },
  legend: { justifyContent: 'center' },
});

export default ProgressChart;
