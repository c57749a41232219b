import { Card, useFormatter } from '@daysheaf/ui';
import { MailRow } from '@daysheaf/ui/mail';
import { formatListTime } from '../../../shared/formatListTime.js';
import { useCompose } from '../compose/useCompose.js';
import { describeRecipients, getSubjectText } from '../mailTexts.js';

/** A draft that is stored on this device. */
const DraftRow = ({ draft, badge }) => {
  const formatter = useFormatter();
  const { openDraft } = useCompose();
  const markers = [
    draft.hasAttachments && { icon: 'attach', label: 'has attachments' },
    { icon: 'pencil', label: 'on this device', tone: 'accent' },
  ];
  return (
    <Card>
      <MailRow
        name={describeRecipients(draft.to)}
        subject={getSubjectText(draft)}
        snippet={draft.snippet}
        timeText={formatListTime(draft.updatedAt, formatter)}
        markers={markers.filter(Boolean)}
        badge={badge}
        onOpen={() => openDraft(draft.id)}
      />
    </Card>
  );
};

export default DraftRow;
