import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { saveRecords, selectProfile } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from './useReportingDispatch.js';

/** @returns {[object, (changes: object) => Promise<boolean>]} The profile and its update function. */
export function useProfile() {
  const dispatch = useReportingDispatch();
  const updateProfile = (fields) =>
    dispatch(saveRecords([{ collection: profileCollection.name, id: PROFILE_ID, fields }]));
  return [useSelector(selectProfile), updateProfile];
}
