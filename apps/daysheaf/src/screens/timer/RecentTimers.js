import { ignoreDoublePress, ListGroup, ListRow, Section } from '@daysheaf/ui';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { storedTimers } from './timerSelectors.js';
import { formatLength } from './timerTexts.js';
import { useTimerActions } from './useTimerActions.js';

const RecentTimers = ({ onStart }) => {
  const { clearRecents } = useTimerActions();
  const recents = useSelector((state) => storedTimers.select(state).recents, isEqual);
  if (recents.length === 0) return null;
  return (
    <Section title="Recent" action={{ label: 'Clear', onPress: clearRecents }}>
      <ListGroup>
        {recents.map((setting) => {
          const texts = [setting.name, formatLength(setting.durationMs)].filter(Boolean);
          return (
            <ListRow
              key={`${setting.durationMs} ${setting.name}`}
              aria-label={`Start ${texts.join(', ')}`}
              icon="play-outline"
              title={texts[0]}
              description={texts[1]}
              onPress={ignoreDoublePress(() => onStart(setting))}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
};

export default memo(RecentTimers);
