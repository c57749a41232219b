import { showToast, useFormatter } from '@daysheaf/ui';
import { useCallback, useState } from 'react';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { useCloseChangedMessage } from '../useCloseChangedMessage.js';
import ActionSheet from './ActionSheet.js';
import { createMessageActions } from './createMessageActions.js';

/**
 * Changes messages, with Undo.
 * @param {() => void} [onChange] Called before each change.
 * @returns {{getActions: (messages: object[]) => object, actionSheet: import('react').ReactNode}}
 *   `getActions` gives the result of `createMessageActions`, and is as stable as `onChange`.
 */
export function useMessageActions(onChange) {
  const dispatch = useReportingDispatch();
  const { formatCount } = useFormatter();
  const closeChangedMessage = useCloseChangedMessage();
  const [sheet, setSheet] = useState(null);

  const applyChange = useCallback(
    ({ messages, thunk, result, closeMode }) => {
      const noun = messages.length === 1 ? 'Message' : formatCount(messages.length, 'message');
      onChange?.();
      if (closeMode) closeChangedMessage(messages, closeMode);
      dispatch(async (storeDispatch) => {
        const { undoThunk } = await storeDispatch(thunk);
        const action = { label: 'Undo', onPress: () => dispatch(undoThunk) };
        showToast({ message: `${noun} ${result}`, action });
      });
    },
    [dispatch, formatCount, onChange, closeChangedMessage],
  );
  const getActions = useCallback(
    (messages) => createMessageActions(messages, { applyChange, openSheet: setSheet }),
    [applyChange],
  );

  const actionSheet = sheet && (
    <ActionSheet
      {...sheet}
      actions={getActions(sheet.messages)}
      onChange={applyChange}
      onClose={() => setSheet(null)}
    />
  );
  return { getActions, actionSheet };
}
