import { parseTimeOfDay } from '@daysheaf/core';
import { Dialog, INVALID_TIME_MESSAGE, ListRow, TimeField, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useProfile } from '../../shared/useProfile.js';

const TIME_PRESETS = ['06:00', '07:00', '08:00'];

const WakeTimeDialog = ({ initialText, onSave, onClose }) => {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const time = parseTimeOfDay(text);

  const saveTime = async () => {
    setHasSubmitted(true);
    if (time && (await onSave(time))) onClose();
  };

  return (
    <Dialog
      title="When do you wake up?"
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', onPress: saveTime },
      ]}
      onClose={onClose}
    >
      <TimeField
        label="Wake time"
        value={text}
        error={hasSubmitted && !time ? INVALID_TIME_MESSAGE : undefined}
        presets={TIME_PRESETS}
        onChangeText={setText}
        onSubmitEditing={saveTime}
      />
    </Dialog>
  );
};

const WakeTimeRow = () => {
  const [profile, updateProfile] = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const timeText = useFormatter().formatTimeOfDay(profile.wakeTime);
  return (
    <>
      <ListRow
        icon="sunny-outline"
        title="Wake time"
        description={`${timeText}, suggested when you set a time`}
        trailingIcon="chevron-forward"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <WakeTimeDialog
          initialText={timeText}
          onSave={(wakeTime) => updateProfile({ wakeTime })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default WakeTimeRow;
