import { getNoteTitle } from '@daysheaf/core';
import { describeFailure } from '../../../shared/describeFailure.js';

/** @type {(session: object) => string} The note's name, without any of its text. */
export const getLockedTitle = (session) =>
  getNoteTitle({ title: session.getTitle(), preview: '', locked: true });

/** @type {(error: {reason?: string, details?: object}) => string} Names the limit, if it is one. */
export const describeNoteFailure = (error) =>
  error.reason === 'invalidArgument' && error.details?.explanation
    ? error.details.explanation
    : describeFailure(error);

/** @type {(error: {reason?: string, details?: object}) => string} */
export const describeSaveFailure = (error) =>
  error.reason === 'invalidArgument'
    ? `Not saved. ${describeNoteFailure(error)} Shorten it to go on saving.`
    : `Not saved. ${describeNoteFailure(error)}`;
