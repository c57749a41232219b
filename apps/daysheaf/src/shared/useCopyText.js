import { showToast } from '@daysheaf/ui';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext.js';

/**
 * @returns {(text: string, message?: string) => Promise<void>} Copies `text`, then shows `message`
 *   or the failure as a toast. It never rejects.
 */
export function useCopyText() {
  const { clipboard } = useServices();
  return useCallback(
    async (text, message = 'Copied') => {
      const isCopied = await clipboard.copyText(text).catch(() => false);
      showToast(
        isCopied ? { message } : { message: 'That couldn’t be copied. Try again.', isError: true },
      );
    },
    [clipboard],
  );
}
