import { SPACING } from '@daysheaf/config';
import { joinLines, listDraftFiles, listDraftRecipients } from '@daysheaf/core/mail';
import { FormField, IconButton, ListGroup, ListRow, Touchable, useFormatter } from '@daysheaf/ui';
import { PlainInput } from '@daysheaf/ui/mail';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import FromField from './FromField.js';
import HeaderRow from './HeaderRow.js';
import OriginalMessage from './OriginalMessage.js';
import RecipientField from './RecipientField.js';

const BodyInput = ({ error, ...inputProps }) => {
  // The caret starts above the signature.
  const [selection, setSelection] = useState(
    inputProps.value.startsWith('\n') ? { start: 0, end: 0 } : undefined,
  );
  return (
    <PlainInput
      label="Message"
      placeholder="Write your message"
      aria-invalid={Boolean(error)}
      multiline
      selection={selection}
      onFocus={() => setSelection(undefined)}
      style={styles.body}
      {...inputProps}
    />
  );
};

const FileList = ({ files, error, onRemove }) => {
  const { formatByteCount } = useFormatter();
  return (
    <FormField error={error}>
      <ListGroup>
        {files.map((file) => (
          <ListRow
            key={file.id ?? file.index}
            icon={
              file.contentType.startsWith('image/') ? 'image-outline' : 'document-attach-outline'
            }
            title={file.name || 'Attachment'}
            description={formatByteCount(file.byteCount)}
            accessory={
              <IconButton
                icon="close"
                label={`Remove ${file.name || 'attachment'}`}
                onPress={() => onRemove(file)}
              />
            }
          />
        ))}
      </ListGroup>
    </FormField>
  );
};

/** The inputs of a draft. `errors` are those of `validateDraft`. */
const DraftFields = ({ draft, accounts, errors, onChange, onRemoveFile }) => {
  const hasRecipients = (field) => listDraftRecipients(draft, field).length > 0;
  const [startsInBody] = useState(hasRecipients('to'));
  const [areCopiesRequested, setAreCopiesRequested] = useState(false);
  const [hadCopies, setHadCopies] = useState(false);
  if (!hadCopies && ['cc', 'bcc'].some(hasRecipients)) setHadCopies(true);
  const showsCopies = hadCopies || areCopiesRequested;
  const files = listDraftFiles(draft);

  const renderRecipients = (field, props) => (
    <RecipientField
      field={field}
      draft={draft}
      error={errors[field]}
      onChange={onChange}
      {...props}
    />
  );

  return (
    <>
      <FormField error={errors.text}>
        <ListGroup>
          <FromField accounts={accounts} accountId={draft.accountId} onChange={onChange} />
          {renderRecipients('to', { label: 'To', autoFocus: !startsInBody })}
          {!showsCopies && (
            <Touchable aria-label="Cc/Bcc" onPress={() => setAreCopiesRequested(true)}>
              <HeaderRow label="Cc/Bcc" />
            </Touchable>
          )}
          {showsCopies && renderRecipients('cc', { label: 'Cc', autoFocus: areCopiesRequested })}
          {showsCopies && renderRecipients('bcc', { label: 'Bcc' })}
          <HeaderRow label="Subject" error={errors.subject}>
            <PlainInput
              label="Subject"
              aria-invalid={Boolean(errors.subject)}
              value={draft.subject}
              onChangeText={(subject) => onChange({ subject: joinLines(subject) })}
              style={styles.subject}
            />
          </HeaderRow>
          <BodyInput
            value={draft.text}
            error={errors.text}
            autoFocus={startsInBody}
            onChangeText={(text) => onChange({ text })}
          />
          {(draft.quote || draft.source?.preamble) && (
            <OriginalMessage draft={draft} onChange={onChange} />
          )}
        </ListGroup>
      </FormField>
      {files.length > 0 && (
        <FileList files={files} error={errors.attachments} onRemove={onRemoveFile} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  subject: { flex: 1, minWidth: 0, marginRight: SPACING.ms },
  body: { minHeight: 200, padding: SPACING.md },
});

export default DraftFields;
