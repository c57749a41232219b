import { listSnoozePresets } from '@daysheaf/core/mail';
import { selectClock } from '@daysheaf/store';
import {
  loadMailFolders,
  moveMessages,
  selectMailFolders,
  snoozeMessages,
} from '@daysheaf/store/mail';
import { ChoiceSheet, useFormatter } from '@daysheaf/ui';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getMailbox } from '../mailboxes.js';
import { pickActions } from './createMessageActions.js';
import SnoozeSheet from './SnoozeSheet.js';

const DESTINATION_IDS = ['inbox', 'archive', 'junk', 'trash'];
const SNOOZE_PRESETS = {
  evening: { label: 'This evening', icon: 'moon-outline' },
  tomorrow: { label: 'Tomorrow', icon: 'sunny-outline' },
  weekend: { label: 'Next Saturday', icon: 'cafe-outline' },
  nextWeek: { label: 'Next Monday', icon: 'briefcase-outline' },
};

/**
 * The further actions, the destinations or the snooze times for `messages`. One modal shows them in
 * turn, because iOS cannot present a modal while it dismisses another.
 */
const ActionSheet = ({ name, messages, actions, onChange, onClose }) => {
  const dispatch = useDispatch();
  const { formatInstant } = useFormatter();
  const clock = useSelector(selectClock);
  const [{ accountId }] = messages;
  const folders = useSelector((state) => selectMailFolders(state, accountId));
  useEffect(() => {
    if (name === 'move') dispatch(loadMailFolders());
  }, [dispatch, name]);

  const applyChange = (thunk, result) => {
    onClose();
    onChange({ messages, thunk, result, closeMode: 'advance' });
  };

  if (name === 'move') {
    const hasOneAccount = messages.every((message) => message.accountId === accountId);
    const choices = [...DESTINATION_IDS, ...(hasOneAccount ? folders.map(({ id }) => id) : [])]
      .filter((id) => messages.some(({ folderId }) => folderId !== id))
      .map((id) => {
        const { name: label, icon } = getMailbox(id, folders);
        const onPress = () => applyChange(moveMessages(messages, id), `moved to ${label}`);
        return { icon, label, onPress };
      });
    return <ChoiceSheet title="Move to" choices={choices} onClose={onClose} />;
  }
  if (name === 'snooze') {
    const snoozeUntil = (untilMs) =>
      applyChange(snoozeMessages(messages, untilMs), `snoozed: ${formatInstant(untilMs)}`);
    const choices = listSnoozePresets(clock).map(({ id, untilMs }) => ({
      ...SNOOZE_PRESETS[id],
      description: formatInstant(untilMs),
      onPress: () => snoozeUntil(untilMs),
    }));
    return <SnoozeSheet choices={choices} onSubmit={snoozeUntil} onClose={onClose} />;
  }
  const choices = pickActions(actions, ['read', 'flag', 'snooze', 'unsnooze', 'move', 'junk']);
  return <ChoiceSheet title="More actions" choices={choices} onClose={onClose} />;
};

export default ActionSheet;
