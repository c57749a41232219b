import { SPACING } from '@daysheaf/config';
import { listDraftFiles } from '@daysheaf/core/mail';
import { retryCommand, selectRecord } from '@daysheaf/store';
import { withdrawMessage } from '@daysheaf/store/mail';
import { Button, Card, Dialog, Icon, Notice, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { describeRecipients, getSubjectText } from '../mailTexts.js';
import { describeSendDelay, describeSendFailure } from './sendTexts.js';
import { useCompose } from './useCompose.js';
import { useDiscardDraft } from './useDiscardDraft.js';

// Sending the same message again would fail again, or reach some recipients twice.
const REASONS_NEEDING_EDIT = [
  'recipientsRejected',
  'partlyRejected',
  'sentWithoutCopy',
  'messageTooLarge',
  'sourceNotFound',
  'sourceTooLong',
  'contentMissing',
];

function getNoticeProps({ status, waitReason, failure }) {
  if (failure) {
    return {
      severity: status === 'failed' ? 'error' : 'warning',
      message: describeSendFailure(failure),
    };
  }
  if (status === 'queued') return { message: describeSendDelay(waitReason) };
  return { message: status === 'held' ? 'Sending in a few seconds' : 'Sending now' };
}

const DraftSummary = ({ draft }) => {
  const { formatInstant } = useFormatter();
  const account = useSelector((state) => selectRecord(state, 'accounts', draft.accountId));
  const fileNames = listDraftFiles(draft).map(({ name }) => name || 'Attachment');
  const text = draft.text.trim();
  return (
    <Stack gap="xs" style={styles.summary}>
      <Text variant="label" numberOfLines={2}>
        {getSubjectText(draft)}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {describeRecipients([...draft.to, ...draft.cc, ...draft.bcc])}
      </Text>
      <Text variant="caption" tone="textMuted" numberOfLines={1}>
        {[formatInstant(draft.updatedAt), account?.address].filter(Boolean).join(' · ')}
      </Text>
      {text !== '' && (
        <Text variant="small" tone="textMuted" numberOfLines={3}>
          {text.replace(/\s+/g, ' ')}
        </Text>
      )}
      {fileNames.length > 0 && (
        <Stack direction="row" gap="xs">
          <Icon name="attach" size={16} tone="textMuted" />
          <Text variant="small" tone="textMuted" numberOfLines={1} style={styles.fileNames}>
            {fileNames.join(', ')}
          </Text>
        </Stack>
      )}
    </Stack>
  );
};

/** An entry of `selectOutbox`: why it has not gone, its content, and what the user can do. */
const OutboxCard = ({ entry }) => {
  const { id, commandId, draft, status, failure, mayHaveArrived } = entry;
  const dispatch = useReportingDispatch();
  const { openDraft } = useCompose();
  const discardWithUndo = useDiscardDraft();
  const [unconfirmedLabel, setUnconfirmedLabel] = useState(null);
  const closeDialog = () => setUnconfirmedLabel(null);

  const withdrawThen = (handleDraft) => async () =>
    (await dispatch(withdrawMessage(id, { mayHaveArrived }))) && dispatch(() => handleDraft(id));
  const actions = [
    {
      label: 'Discard',
      variant: 'destructive',
      warning: 'Discarding it doesn’t take it back from anyone who has it.',
      onPress: withdrawThen(discardWithUndo),
    },
    { label: 'Edit', onPress: withdrawThen(openDraft) },
    failure &&
      !REASONS_NEEDING_EDIT.includes(failure.reason) && {
        label: 'Send again',
        onPress: () => dispatch(retryCommand({ id: commandId })),
      },
  ].filter((action) => action && status !== 'sending');
  const unconfirmedAction = actions.find(({ label }) => label === unconfirmedLabel);

  return (
    <Card role="group" aria-label={getSubjectText(draft)}>
      <Notice {...getNoticeProps(entry)} isBanner />
      <DraftSummary draft={draft} />
      <Stack direction="wrap" style={styles.actions}>
        {actions.map(({ label, variant = 'plain', onPress }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={mayHaveArrived ? () => setUnconfirmedLabel(label) : onPress}
          />
        ))}
      </Stack>
      {unconfirmedAction && (
        <Dialog
          title="This message may have arrived"
          message={
            unconfirmedAction.warning ?? 'If you send it again, its recipients could get it twice.'
          }
          actions={[
            { label: 'Cancel', onPress: closeDialog },
            {
              label: `${unconfirmedLabel} anyway`,
              onPress() {
                closeDialog();
                unconfirmedAction.onPress();
              },
            },
          ]}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.md, paddingTop: SPACING.ms, paddingBottom: SPACING.xs },
  fileNames: { flex: 1 },
  actions: { justifyContent: 'flex-end', padding: SPACING.xs },
});

export default OutboxCard;
