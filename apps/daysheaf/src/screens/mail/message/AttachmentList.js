import { downloadAttachment } from '@daysheaf/store/mail';
import { IconButton, ListGroup, ListRow, Notice, Spinner, useFormatter } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import { describeLoadFailure } from './describeLoadFailure.js';

// Smaller inline images are usually logos. Larger ones are photos, which the user may want to save.
const MIN_LISTED_INLINE_BYTES = 50_000;

const isListed = ({ isInline, byteCount }) => !isInline || byteCount >= MIN_LISTED_INLINE_BYTES;

/** A message's files, each to open or to save. */
const AttachmentList = ({ message, attachments }) => {
  const dispatch = useDispatch();
  const { fileSystem } = useServices();
  const { formatByteCount } = useFormatter();
  const { runAction, pendingName, failure } = useAsyncAction();
  if (!attachments.some(isListed)) return null;

  const renderAttachment = (attachment) => {
    const { index, contentType, byteCount } = attachment;
    const name = attachment.name || 'Attachment';
    const deliverFile = (methodName) =>
      runAction(String(index), async () => {
        const content = await dispatch(downloadAttachment(message, attachment));
        await fileSystem[methodName]({ name, contentType, content });
      });
    const typeIcon = contentType.startsWith('image/') ? 'image-outline' : 'document-attach-outline';
    return (
      <ListRow
        key={index}
        icon={pendingName === String(index) ? undefined : typeIcon}
        leading={<Spinner />}
        title={name}
        description={formatByteCount(byteCount)}
        aria-label={`Open ${name}, ${formatByteCount(byteCount)}`}
        onPress={() => deliverFile('openFile')}
        accessory={
          <IconButton
            icon="download-outline"
            label={`Save ${name}`}
            onPress={() => deliverFile('saveFile')}
          />
        }
      />
    );
  };
  return (
    <>
      <ListGroup>{attachments.filter(isListed).map(renderAttachment)}</ListGroup>
      {failure && (
        <Notice
          severity="error"
          message={describeLoadFailure('That file', failure.reason)}
          action={{ label: 'Try again', onPress: failure.retry }}
        />
      )}
    </>
  );
};

export default AttachmentList;
