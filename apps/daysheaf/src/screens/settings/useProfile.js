import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { selectProfile, updateRecord } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

/** @returns {[object, (changes: object) => Promise<boolean>]} The profile and its update function. */
export function useProfile() {
  const dispatch = useReportingDispatch();
  const updateProfile = (changes) =>
    dispatch(updateRecord({ collection: profileCollection.name, id: PROFILE_ID, changes }));
  return [useSelector(selectProfile), updateProfile];
}
