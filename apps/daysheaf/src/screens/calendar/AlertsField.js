import { selectNotificationSettings } from '@daysheaf/store';
import { Chip, FormField, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { toggleNumber } from '../../shared/toggleMember.js';
import { describeLeadTime } from './describeLeadTime.js';

const PRESET_MINUTES = [0, 5, 10, 15, 30, 60, 1_440, 10_080];

function describeDelivery({ source, visible }, { isEnabled, isInPage }) {
  if (source === 'device') return 'Alerts come from your phone’s calendar app.';
  if (!visible) return 'Daysheaf gives no alerts while this calendar is hidden.';
  if (!isEnabled) return 'Event alerts are off on this device. Turn them on in Settings.';
  return isInPage
    ? 'Daysheaf alerts you on your phone, and here while a tab is open.'
    : 'Daysheaf alerts you even when it’s closed.';
}

/** The lead times of an event's alerts. In a calendar that allows one, a choice replaces it. */
const AlertsField = ({ alerts, calendar, error, onChange }) => {
  const formatter = useFormatter();
  const { isInPage } = useServices().notifier;
  const { events: isEnabled } = useSelector(selectNotificationSettings);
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
          {describeDelivery(calendar, { isEnabled, isInPage })}
        </Text>
      )}
    </FormField>
  );
};

export default AlertsField;
