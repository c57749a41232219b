import { Notice, Stack } from '@daysheaf/ui';
import { MessageFrame } from '@daysheaf/ui/mail';
import { Fragment, useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useCompose } from '../compose/useCompose.js';
import { getDisplayName } from '../mailTexts.js';
import AttachmentList from './AttachmentList.js';
import BodyStatus from './BodyStatus.js';
import InvitationCard from './InvitationCard.js';
import SenderDetails from './SenderDetails.js';

const Body = ({ message, body }) => {
  const { browser } = useServices();
  const { composeNew } = useCompose();
  const [allowedKey, setAllowedKey] = useState(null);
  const allowsRemoteContent = allowedKey === message.key;
  const openLink = (url) =>
    url.startsWith('mailto:')
      ? composeNew({ accountId: message.accountId, mailtoUrl: url })
      : browser.openUrl(url);

  return (
    <>
      <Fragment key={message.key}>
        {body.invitation && <InvitationCard message={message} invitation={body.invitation} />}
        <AttachmentList message={message} attachments={body.attachments} />
      </Fragment>
      {body.hasRemoteContent && !allowsRemoteContent && (
        <Notice
          message="Images are blocked for your privacy."
          action={{ label: 'Show images', onPress: () => setAllowedKey(message.key) }}
        />
      )}
      <MessageFrame
        html={body.html}
        hasOwnColours={body.hasOwnColours}
        allowsRemoteContent={allowsRemoteContent}
        title={`Message from ${getDisplayName(message.from)}`}
        onOpenLink={openLink}
      />
      {body.isShortened && <Notice message="This message is too long to show in full." />}
    </>
  );
};

/** A message's sender, invitation, attachments and text. Another `message` reuses the frame. */
const MessageContent = ({ message, body, failureReason, onRetry }) => (
  <Stack gap="ms">
    <SenderDetails key={message.key} message={message} body={body} />
    {body ? (
      <Body message={message} body={body} />
    ) : (
      <BodyStatus failureReason={failureReason} onRetry={onRetry} />
    )}
  </Stack>
);

export default MessageContent;
