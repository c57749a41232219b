import { createAction } from '@reduxjs/toolkit';

/** Reports that the provider of `payload.accountId` has accepted a message. */
export const mailSent = createAction('mail/sent');
