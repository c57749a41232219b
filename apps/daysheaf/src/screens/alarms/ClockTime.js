import { Text, useFormatter } from '@daysheaf/ui';

const PERIOD_SCALE = 0.4;

/** An `HH:mm` time in large digits of `size` dp, with a smaller AM or PM. */
const ClockTime = ({ time, size, tone, ...textProps }) => {
  const [digits, period] = useFormatter().formatTimeOfDay(time).split(' ');
  const metrics = { fontSize: size, lineHeight: Math.round(size * 1.2) };
  return (
    <Text
      variant="title"
      tone={tone}
      maxFontSizeMultiplier={1.2}
      style={[metrics, { fontVariant: ['tabular-nums'] }]}
      {...textProps}
    >
      {digits}
      {period && (
        <Text variant="title" tone={tone} style={[metrics, { fontSize: size * PERIOD_SCALE }]}>
          {` ${period}`}
        </Text>
      )}
    </Text>
  );
};

export default ClockTime;
