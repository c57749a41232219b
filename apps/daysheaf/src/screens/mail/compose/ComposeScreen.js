import { listDraftFiles, validateDraft } from '@daysheaf/core/mail';
import { selectMailAccounts } from '@daysheaf/store';
import { loadDrafts, selectDraft } from '@daysheaf/store/mail';
import {
  Button,
  DetailPane,
  Dialog,
  Notice,
  Stack,
  StatusMessage,
  Text,
  useFormatter,
} from '@daysheaf/ui';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import DraftFields from './DraftFields.js';
import { describeSendFailure } from './sendTexts.js';
import { useDraftActions } from './useDraftActions.js';

function getTitle({ thread, source, replaces }) {
  if (replaces) return 'Draft';
  if (source) return 'Forward';
  return thread ? 'Reply' : 'New message';
}

function describeEarlierSend({ status, sendFailure }) {
  if (sendFailure) return describeSendFailure(sendFailure);
  return (
    status === 'submitted' &&
    'This message was in the Outbox when its account was disconnected. Check that it didn’t arrive before you send it again.'
  );
}

const DraftEditor = ({ draft, actions, onClose }) => {
  const accounts = useSelector(selectMailAccounts);
  const { formatCount } = useFormatter();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingSend, setIsConfirmingSend] = useState(false);
  const { pendingName, failure } = actions;
  const hasAccount = accounts.some(({ id }) => id === draft.accountId);
  const isSendable = (errors) => hasAccount && Object.keys(errors).length === 0;
  const errors = hasSubmitted ? validateDraft(draft) : {};
  const resumeEditing = () => setIsConfirmingSend(false);

  const sendMessage = () => {
    resumeEditing();
    actions.sendAndClose();
  };
  const requestSend = () => {
    setHasSubmitted(true);
    if (!isSendable(validateDraft(draft))) return;
    if (draft.subject.trim()) sendMessage();
    else setIsConfirmingSend(true);
  };
  const handleKeyDown = (event) => {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    event.stopPropagation();
    requestSend();
  };

  // The field that has an error can be scrolled out of view.
  const isInvalid = hasSubmitted && !isSendable(errors);
  const problem = failure?.message ?? (isInvalid && 'Not sent yet. Check the marked fields.');
  const fileCount = listDraftFiles(draft).length;
  const warning = describeEarlierSend(draft);
  return (
    <DetailPane
      isExpanded
      title={getTitle(draft)}
      saveLabel="Send"
      closeLabel="Close"
      isSaving={pendingName !== null}
      banner={
        problem && <Notice severity="error" message={problem} action={failure?.action} isBanner />
      }
      footer={
        <Stack direction="wrap" style={styles.footer}>
          <Button
            variant="plain"
            icon="attach"
            label="Attach files"
            isBusy={pendingName === 'attach'}
            onPress={actions.attachFiles}
          />
          <Text role="status" variant="caption" tone="textMuted">
            {fileCount > 0 && formatCount(fileCount, 'file')}
          </Text>
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Discard"
            onPress={actions.discardAndClose}
          />
        </Stack>
      }
      onSave={requestSend}
      onClose={actions.saveAndClose}
    >
      <Stack gap="md" onKeyDownCapture={handleKeyDown}>
        {warning && <Notice severity="warning" message={warning} />}
        <DraftFields
          draft={draft}
          accounts={accounts}
          errors={errors}
          onChange={actions.changeFields}
          onRemoveFile={actions.removeFile}
        />
      </Stack>
      {isConfirmingSend && (
        <Dialog
          title="Send without a subject?"
          actions={[
            { label: 'Keep editing', onPress: resumeEditing },
            { label: 'Send anyway', onPress: sendMessage },
          ]}
          onClose={resumeEditing}
        />
      )}
      {failure?.name === 'close' && (
        <Dialog
          title="This draft isn’t saved"
          message={failure.message}
          actions={[
            { label: 'Keep editing', onPress: actions.clearFailure },
            { label: 'Close anyway', variant: 'destructive', onPress: onClose },
          ]}
          onClose={actions.clearFailure}
        />
      )}
    </DetailPane>
  );
};

/** The editor of the draft in the route. Every change is stored as it is made. */
const ComposeScreen = ({ onClose }) => {
  const { id } = useRoute().params;
  const dispatch = useReportingDispatch();
  const draft = useSelector((state) => selectDraft(state, id));
  const actions = useDraftActions(id, onClose);
  useEffect(() => {
    dispatch(loadDrafts(id));
  }, [dispatch, id]);

  if (draft) return <DraftEditor draft={draft} actions={actions} onClose={onClose} />;
  return (
    <DetailPane isExpanded title="Draft" onClose={onClose}>
      {draft === undefined || actions.pendingName ? (
        <StatusMessage />
      ) : (
        <StatusMessage
          icon="document-outline"
          title="This draft isn’t here"
          description="It was sent or discarded, or it was written on another device."
        />
      )}
    </DetailPane>
  );
};

const styles = StyleSheet.create({ footer: { justifyContent: 'space-between' } });

export default ComposeScreen;
