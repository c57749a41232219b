import { NOTIFICATION_ACTION_LABELS, NOTIFICATION_CATEGORIES, SPACING } from '@daysheaf/config';
import {
  answerNotification,
  dismissDueNotifications,
  selectDueNotifications,
} from '@daysheaf/store';
import {
  Button,
  createStylesHook,
  Icon,
  IconButton,
  Stack,
  Text,
  Touchable,
  useFormatter,
} from '@daysheaf/ui';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const MAX_HEIGHT_FRACTION = 0.35;
const ICONS = { alarm: 'alarm', event: 'calendar', reminder: 'notifications', timer: 'timer' };

const NotificationCard = ({ request }) => {
  const styles = useStyles();
  const dispatch = useReportingDispatch();
  const { formatInstant } = useFormatter();
  const { id, kind, title, body, category, trigger, isMissed } = request;
  const actions = kind === 'alarm' ? [] : (NOTIFICATION_CATEGORIES[category] ?? []);
  const missedText = `Missed · ${kind === 'event' ? body : formatInstant(trigger.fireAt)}`;
  const details = isMissed ? missedText : body;
  const dismiss = () => dispatch(dismissDueNotifications([id]));
  const answer = (action) => dispatch(answerNotification({ action, request }));

  return (
    <View role="group" aria-label={title} style={styles.card}>
      <Touchable
        aria-label={`Open ${title}, ${details}`}
        onPress={() => Promise.all([answer('open'), dismiss()])}
        style={styles.content}
      >
        <Icon name={ICONS[kind]} size={20} tone={isMissed ? 'warning' : 'accent'} />
        <View role={isMissed ? undefined : 'alert'} style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="textMuted" numberOfLines={2}>
            {details}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action}
            variant="plain"
            label={NOTIFICATION_ACTION_LABELS[action]}
            onPress={() => answer(action)}
          />
        ))}
        <IconButton icon="close" label="Dismiss" onPress={dismiss} />
      </View>
    </View>
  );
};

/** The notifications that fell due or were missed, newest first. They never cover the screen. */
const DueNotifications = () => {
  const styles = useStyles();
  const dispatch = useReportingDispatch();
  const { formatCount } = useFormatter();
  const requests = useSelector(selectDueNotifications);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <View role="region" aria-label="Notifications" style={styles.region}>
      {requests.length > 1 && (
        <Stack direction="row" style={styles.header}>
          <Text variant="smallLabel">{formatCount(requests.length, 'notification')}</Text>
          <Button
            variant="plain"
            label="Dismiss all"
            onPress={() => dispatch(dismissDueNotifications(requests.map(({ id }) => id)))}
          />
        </Stack>
      )}
      <ScrollView style={{ maxHeight }}>
        {requests.toReversed().map((request) => (
          <NotificationCard key={request.id} request={request} />
        ))}
      </ScrollView>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  region: {
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.accentFaintFill,
  },
  header: { justifyContent: 'space-between', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    paddingRight: SPACING.xs,
  },
}));

export default DueNotifications;
