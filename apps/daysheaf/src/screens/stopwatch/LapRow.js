import { SPACING } from '@daysheaf/config';
import { formatCentiseconds } from '@daysheaf/core/clockDigits';
import { createStylesHook, Stack, Text, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { describeCentiseconds } from './describeCentiseconds.js';

const RANK_MARKS = {
  fastest: { label: 'Fastest', tone: 'success' },
  slowest: { label: 'Slowest', tone: 'error' },
};

/** A time, or the heading of a column of times. */
export const LapCell = (textProps) => <Text style={useStyles().cell} {...textProps} />;

/** A finished lap. It takes the focus so that a keyboard can scroll the list. */
const LapRow = ({ number, duration, total, rank, decimalMark }) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const mark = RANK_MARKS[rank];
  const title = `Lap ${formatter.formatNumber(number)}`;
  const label = [
    title,
    mark?.label,
    describeCentiseconds(duration, formatter),
    `total ${describeCentiseconds(total, formatter)}`,
  ];
  return (
    <Stack
      accessible
      role="group"
      tabIndex={0}
      aria-label={label.filter(Boolean).join(', ')}
      direction="wrap"
      gap="xs"
      style={styles.row}
    >
      <Stack direction="row" style={styles.title}>
        <Text tone={mark?.tone}>{title}</Text>
        {mark && (
          <Text variant="captionLabel" tone={mark.tone}>
            {mark.label}
          </Text>
        )}
      </Stack>
      <LapCell tone={mark?.tone}>{formatCentiseconds(duration, decimalMark)}</LapCell>
      <LapCell tone="textMuted">{formatCentiseconds(total, decimalMark)}</LapCell>
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: {
    justifyContent: 'flex-end',
    paddingTop: SPACING.ms,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  title: { flexGrow: 1 },
  cell: {
    minWidth: 96,
    paddingLeft: SPACING.sm,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
}));

export default memo(LapRow);
