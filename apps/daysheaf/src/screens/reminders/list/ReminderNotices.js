import { SPACING } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import DeliveryNotices from '../../../shared/DeliveryNotices.js';

const ReminderNotices = () => <DeliveryNotices kind="reminders" style={styles.notice} />;

const styles = StyleSheet.create({ notice: { marginTop: SPACING.ms } });

export default ReminderNotices;
