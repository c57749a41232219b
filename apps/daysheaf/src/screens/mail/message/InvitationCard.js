import { SPACING } from '@daysheaf/config';
import { loadCalendarRange } from '@daysheaf/store';
import { answerInvitation, removeInvitedEvent, selectInvitationState } from '@daysheaf/store/mail';
import { ListGroup, ListRow, Notice, SegmentedControl, useFormatter } from '@daysheaf/ui';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describePeriod, getEventTitle, REPLY_OPTIONS } from '../../../shared/occurrenceTexts.js';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';

const METHOD_NAMES = { request: 'Invitation', cancel: 'Cancelled event', other: 'Event' };

const ConflictRow = ({ conflicts, isCalendarComplete }) => {
  const formatter = useFormatter();
  if (conflicts.length > 0) {
    const describeConflict = (conflict) =>
      `${getEventTitle(conflict)}, ${describePeriod(conflict, formatter).description}`;
    return (
      <ListRow
        icon="warning"
        tone="warning"
        title={`Conflicts with ${formatter.formatCount(conflicts.length, 'event')}`}
        description={conflicts.map(describeConflict).join('\n')}
      />
    );
  }
  return isCalendarComplete ? (
    <ListRow icon="checkmark-circle" tone="success" title="No conflicts" />
  ) : (
    <ListRow
      icon="help-circle-outline"
      title="No known conflicts"
      description="Not every calendar is up to date."
    />
  );
};

/** The event of a message, with its conflicts and the user's reply. */
const InvitationCard = ({ message, invitation }) => {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { runAction, pendingName, failure } = useAsyncAction();
  const { period, range, response, hasOwnCopy, ...conflictState } = useSelector(
    (state) => selectInvitationState(state, invitation),
    isEqual,
  );
  const { fromMs, toMs, timeZone } = range;
  useEffect(() => {
    dispatch(loadCalendarRange({ fromMs, toMs, timeZone }));
  }, [dispatch, fromMs, toMs, timeZone]);

  const { method, fields, isSeries, organiser } = invitation;
  const isRequest = method === 'request';
  const sendReply = (value) =>
    runAction(value, () => dispatch(answerInvitation({ message, invitation, response: value })));
  const removeEvent = () => runAction('remove', () => dispatch(removeInvitedEvent(invitation)));

  return (
    <View role="group" aria-label={METHOD_NAMES[method]}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          overline={METHOD_NAMES[method]}
          title={getEventTitle(fields)}
          description={fields.location || undefined}
        />
        <ListRow
          icon={isSeries ? 'repeat-outline' : 'time-outline'}
          overline={isSeries ? 'Repeats, starting' : undefined}
          {...describePeriod(period, formatter)}
        />
        {isRequest && <ConflictRow {...conflictState} />}
        {isRequest && organiser && message.folderId !== 'sent' && (
          <View style={styles.reply}>
            <SegmentedControl
              label="Your reply"
              options={REPLY_OPTIONS}
              value={pendingName ?? response}
              onChange={(value) => value !== response && sendReply(value)}
            />
          </View>
        )}
        {method === 'cancel' && hasOwnCopy && (
          <ListRow
            icon="trash-outline"
            tone="error"
            title="Remove from calendar"
            onPress={removeEvent}
          />
        )}
        {failure && <Notice severity="error" message={failure.message} isBanner />}
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({ reply: { padding: SPACING.sm } });

export default InvitationCard;
