import { ALARM_SOUNDS } from '@daysheaf/config';
import { getAlarmSound } from '@daysheaf/core';
import { FormField, IconButton, ListGroup, ListRow, OverlaysHiddenContext } from '@daysheaf/ui';
import { useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext.js';

/** Plays one sound once. It stops on unmount, and behind the lock or a ringing alarm. */
function useSoundPreview() {
  const { soundPlayer } = useServices();
  const [playingId, setPlayingId] = useState(null);
  if (useContext(OverlaysHiddenContext) && playingId) setPlayingId(null);

  useEffect(() => {
    if (!playingId) return undefined;
    const endPreview = () => setPlayingId((id) => (id === playingId ? null : id));
    return soundPlayer.play(playingId, { onEnd: endPreview, onBlocked: endPreview });
  }, [soundPlayer, playingId]);

  return [playingId, setPlayingId];
}

/** A choice of `ALARM_SOUNDS`. Choosing a sound plays it. */
const SoundField = ({ value, onChange }) => {
  const [playingId, setPlayingId] = useSoundPreview();
  const selectedId = getAlarmSound({ sound: value }).id;

  const renderSound = ({ id, name }) => {
    const isSelected = id === selectedId;
    const isPlaying = id === playingId;
    return (
      <ListRow
        key={id}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
        title={name}
        tone={isSelected ? 'accent' : undefined}
        accessory={
          <IconButton
            icon={isPlaying ? 'stop-circle-outline' : 'play-circle-outline'}
            label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
            onPress={() => setPlayingId(isPlaying ? null : id)}
          />
        }
        onPress={() => {
          setPlayingId(id);
          onChange(id);
        }}
      />
    );
  };

  return (
    <FormField label="Sound">
      <View role="radiogroup" aria-label="Sound">
        <ListGroup>{ALARM_SOUNDS.map(renderSound)}</ListGroup>
      </View>
    </FormField>
  );
};

export default SoundField;
