import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { saveRecords, selectProfile } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from './useReportingDispatch.js';

/** @type {(fields: object) => Function} Creates the thunk that changes `fields` of the profile. */
export const saveProfile = (fields) =>
  saveRecords([{ collection: profileCollection.name, id: PROFILE_ID, fields }]);

/** @returns {[object, (changes: object) => Promise<boolean>]} The profile and its update function. */
export function useProfile() {
  const dispatch = useReportingDispatch();
  const updateProfile = (fields) => dispatch(saveProfile(fields));
  return [useSelector(selectProfile), updateProfile];
}
