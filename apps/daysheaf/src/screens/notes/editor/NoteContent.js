import { getDocumentText } from '@daysheaf/core/notes';
import { Button, Notice, ScrollPage, StatusMessage, Text } from '@daysheaf/ui';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFailure } from '../../../shared/describeFailure.js';
import { useDelayedFlag } from '../../../shared/useDelayedFlag.js';
import NoteBody from './NoteBody.js';
import NoteHeading from './NoteHeading.js';
import { getLockedTitle } from './noteTexts.js';
import { useBottomInset } from './useBottomInset.js';

const SPINNER_DELAY_MS = 300;

const ReadOnlyBody = ({ session }) => (
  <ScrollPage tabIndex={0}>
    <Notice
      severity="warning"
      message="This note has content that this version of Daysheaf can’t show, so only its text is here. Update the app to edit it."
    />
    <Text selectable>{getDocumentText(session.getDocument())}</Text>
  </ScrollPage>
);

/** What the pane shows in each status of a session. `note` is the result of `useNoteSession`. */
const NoteContent = ({ note, record, images, isPrompting, onView }) => {
  const { session, status, readFailure } = note;
  const bodyRef = useRef(null);
  const paddingBottom = useBottomInset();
  const isSlow = useDelayedFlag(status === 'loading', SPINNER_DELAY_MS);

  if (status === 'locked') {
    return (
      <StatusMessage
        icon="lock-closed-outline"
        title={getLockedTitle(session)}
        description="This note is locked."
      >
        {readFailure && <Notice severity="error" message={describeFailure(readFailure)} />}
        <Button label="View note" isBusy={isPrompting} onPress={onView} />
      </StatusMessage>
    );
  }
  if (status === 'failed') {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="This note didn’t open"
        description={describeFailure(readFailure)}
      >
        <Button label="Try again" onPress={() => session.refresh()} />
      </StatusMessage>
    );
  }
  return (
    <View style={[styles.content, { paddingBottom }]}>
      <NoteHeading session={session} record={record} onSubmit={() => bodyRef.current?.focus()} />
      {status === 'open' && <NoteBody ref={bodyRef} session={session} images={images} />}
      {status === 'unsupported' && <ReadOnlyBody session={session} />}
      {isSlow && <StatusMessage />}
    </View>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default NoteContent;
