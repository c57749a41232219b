import { accountCollection } from '../accounts/accountCollection.js';
import { alarmCollection } from '../alarms/alarmCollection.js';
import { calendarCollection, eventCollection } from '../calendar/calendarCollections.js';
import {
  calendarSettingsCollection,
  providerCalendarCollection,
} from '../calendar/providerCollections.js';
import { entitlementCollection } from '../entitlement/entitlementCollection.js';
import { goalCollection, goalEntryCollection } from '../goals/goalCollections.js';
import { mailSettingsCollection, mailSnoozeCollection } from '../mail/mailCollections.js';
import { noteCollection, noteFolderCollection } from '../notes/noteCollections.js';
import { noteKeyCollection } from '../notes/noteKeyCollection.js';
import { phoneCollection } from '../notifications/phoneCollection.js';
import { profileCollection } from '../profile/profileCollection.js';
import { reminderCollection } from '../reminders/reminderCollection.js';
import { routineCollection, routineRunCollection } from '../routines/routineCollections.js';
import { shoppingItemCollection, shoppingListCollection } from '../shopping/shoppingCollections.js';
import { taskCollection, taskListCollection } from '../tasks/taskCollections.js';

/** Every synced collection by name, in pull order. */
export const COLLECTIONS = Object.freeze(
  Object.fromEntries(
    [
      entitlementCollection,
      noteKeyCollection,
      profileCollection,
      phoneCollection,
      alarmCollection,
      reminderCollection,
      calendarCollection,
      calendarSettingsCollection,
      providerCalendarCollection,
      mailSettingsCollection,
      mailSnoozeCollection,
      accountCollection,
      taskListCollection,
      taskCollection,
      routineCollection,
      routineRunCollection,
      goalCollection,
      goalEntryCollection,
      shoppingListCollection,
      shoppingItemCollection,
      eventCollection,
      noteFolderCollection,
      noteCollection,
    ].map((collection) => [collection.name, collection]),
  ),
);
