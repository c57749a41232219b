import { ListGroup, ListRow, Section, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { describeRing } from './describeRing.js';
import { useNextRing } from './useNextRing.js';

const NextAlarmCard = () => {
  const formatter = useFormatter();
  const { openTool } = useAppNavigation();
  const ring = useNextRing();
  const status = useSelector((state) => ring && describeRing(state, ring, formatter));
  if (!ring) return null;
  return (
    <Section title="Next alarm">
      <ListGroup>
        <ListRow
          icon="alarm-outline"
          title={formatter.formatInstant(ring.ringAt)}
          description={[ring.alarm.label, status].filter(Boolean).join(' · ')}
          trailingIcon="chevron-forward"
          onPress={() => openTool('alarms')}
        />
      </ListGroup>
    </Section>
  );
};

export default NextAlarmCard;
