const RESPONSE_TEXTS = { needsAction: 'Not answered', tentative: 'Maybe', declined: 'Declined' };

/** Names an occurrence's reply, unless it is accepted, and a change that has not been sent. */
export const listStatusTexts = ({ response, isPending }) =>
  [RESPONSE_TEXTS[response], isPending && 'Waiting to sync'].filter(Boolean);
