import { Chip, FormField, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { toggleNumber } from '../../shared/toggleMember.js';
import { describeLeadTime } from './describeLeadTime.js';

const PRESET_MINUTES = [0, 5, 10, 15, 30, 60, 1_440, 10_080];

/** The lead times of an event's alerts. In a calendar that allows one, a choice replaces it. */
const AlertsField = ({ alerts, calendar, error, onChange }) => {
  const formatter = useFormatter();
  const [choices] = useState(() =>
    [...new Set([...PRESET_MINUTES, ...alerts])].sort((left, right) => left - right),
  );
  const toggleAlert = (minutes) =>
    onChange(
      calendar.maxAlertCount === 1 && !alerts.includes(minutes)
        ? [minutes]
        : toggleNumber(alerts, minutes),
    );

  return (
    <FormField label="Alerts before the event" error={error}>
      <Stack role="group" aria-label="Alerts" direction="wrap">
        {choices.map((minutes) => (
          <Chip
            key={minutes}
            role="checkbox"
            label={describeLeadTime(minutes, formatter)}
            isSelected={alerts.includes(minutes)}
            onPress={() => toggleAlert(minutes)}
          />
        ))}
      </Stack>
      {alerts.length > 0 && (
        <Text variant="small" tone="textMuted">
          {calendar.source === 'own'
            ? 'Alerts are saved with the event, but Daysheaf doesn’t sound them.'
            : 'Alerts come from this calendar’s own app.'}
        </Text>
      )}
    </FormField>
  );
};

export default AlertsField;
