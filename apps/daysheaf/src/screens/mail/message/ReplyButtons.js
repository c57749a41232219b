import { Button, Stack, useIsWideLayout } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useCompose } from '../compose/useCompose.js';

const REPLY_MODES = [
  { mode: 'reply', label: 'Reply', icon: 'arrow-undo-outline' },
  { mode: 'replyAll', label: 'Reply all', icon: 'people-outline' },
  { mode: 'forward', label: 'Forward', icon: 'arrow-redo-outline' },
];
const DRAFT_MODES = [{ mode: 'continue', label: 'Edit draft', icon: 'pencil-outline' }];

/** The ways to write from a message. They are disabled until its `body` has loaded. */
const ReplyButtons = ({ message, body }) => {
  const { composeFrom } = useCompose();
  const isWide = useIsWideLayout();
  return (
    <Stack direction="wrap" style={styles.buttons}>
      {(message.folderId === 'drafts' ? DRAFT_MODES : REPLY_MODES).map(({ mode, label, icon }) => (
        <Button
          key={mode}
          variant="plain"
          label={label}
          icon={isWide ? icon : undefined}
          isDisabled={!body}
          onPress={() => composeFrom(mode, { message, body })}
        />
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ buttons: { justifyContent: 'space-evenly' } });

export default ReplyButtons;
