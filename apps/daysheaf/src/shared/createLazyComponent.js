import { Button, StatusMessage } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { createLazyModule } from './lazyModules.js';

/**
 * Creates a component whose code loads on first use. Unlike `React.lazy`, a failed load can be
 * retried, and a preloaded component renders without a fallback frame.
 * @param {() => Promise<object>} importModule
 * @param {{exportName?: string, hasFallback?: boolean}} [options] Without `hasFallback`, nothing
 *   shows until the code has loaded, and each new value of the prop `retryKey` repeats a failed load.
 * @returns {Function} Its `preloadCode()` starts the load.
 */
export function createLazyComponent(
  importModule,
  { exportName = 'default', hasFallback = true } = {},
) {
  const { getModule, loadModule } = createLazyModule(importModule);

  function LazyComponent({ retryKey, ...props }) {
    const LoadedComponent = getModule()?.[exportName];
    const [status, setStatus] = useState(LoadedComponent ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      loadModule().then(
        () => setStatus('loaded'),
        () => hasFallback && setStatus('failed'),
      );
    }, [status, retryKey]);

    if (status === 'loaded') return <LoadedComponent {...props} />;
    if (!hasFallback) return null;
    if (status === 'loading') return <StatusMessage />;
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title="This screen didn’t load"
        description="Check your connection and try again."
      >
        <Button label="Try again" onPress={() => setStatus('loading')} />
      </StatusMessage>
    );
  }
  // Rendering repeats and reports a failed load.
  return Object.assign(LazyComponent, { preloadCode: () => loadModule().catch(() => {}) });
}
