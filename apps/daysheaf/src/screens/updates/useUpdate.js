import { MINUTE_MS } from '@daysheaf/config';
import { selectUpdate } from '@daysheaf/store';
import { showToast } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';

/**
 * @returns {{version?: string, startUpdate: () => Promise<void>}} `version` is that of an available
 *   update.
 */
export function useUpdate() {
  const { appUpdater, logger } = useServices();
  const update = useSelector((state) => selectUpdate(state, appUpdater.installedVersion));

  async function startUpdate() {
    if (!update.storeUrl) showToast({ message: 'Updating Daysheaf…', durationMs: MINUTE_MS });
    try {
      await appUpdater.startUpdate(update);
    } catch (error) {
      logger.warn('updateFailed', error);
      const message = update.storeUrl
        ? 'The store didn’t open. Look for Daysheaf in your phone’s app store.'
        : 'The update couldn’t be downloaded. Check your connection and try again.';
      showToast({ message, isError: true });
    }
  }

  return { version: update?.version, startUpdate };
}
