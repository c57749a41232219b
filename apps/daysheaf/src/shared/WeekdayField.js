import { Chip, FormField, Stack, useFormatter } from '@daysheaf/ui';
import { listWeekdays } from './describeWeekdays.js';
import { toggleNumber } from './toggleMember.js';

/** A choice of days. `value` is a sorted list of 1 (Monday) to 7 (Sunday). */
const WeekdayField = ({ label, isLabelHidden, value, error, style, onChange }) => (
  <FormField label={!isLabelHidden && label} error={error} style={style}>
    <Stack role="group" aria-label={label} direction="wrap">
      {listWeekdays(useFormatter()).map(({ weekday, name, shortName }) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={shortName}
          accessibleName={name}
          isSelected={value.includes(weekday)}
          onPress={() => onChange(toggleNumber(value, weekday))}
        />
      ))}
    </Stack>
  </FormField>
);

export default WeekdayField;
