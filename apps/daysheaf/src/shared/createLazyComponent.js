import { Button, StatusMessage } from '@daysheaf/ui';
import { useEffect, useState } from 'react';

const loaders = [];

/**
 * Creates a component whose code loads on first use. Unlike `React.lazy`, a failed load can be
 * retried, and a preloaded component renders without a fallback frame.
 * @param {() => Promise<{default: Function}>} importModule
 * @returns {Function}
 */
export function createLazyComponent(importModule) {
  let LoadedComponent;
  const loadComponent = async () => {
    LoadedComponent = (await importModule()).default;
  };
  loaders.push(loadComponent);

  return function LazyComponent(props) {
    const [status, setStatus] = useState(LoadedComponent ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      loadComponent().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);

    if (status === 'loaded') return <LoadedComponent {...props} />;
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
  };
}

/** Loads every lazy component. One that fails is loaded again when it is rendered. */
export function preloadLazyComponents() {
  return Promise.allSettled(loaders.map((loadComponent) => loadComponent()));
}
