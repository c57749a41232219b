import { exportAccount } from '@daysheaf/store/transfer';
import { useFormatter } from '@daysheaf/ui';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';

function getStatus({ pendingName, failure, result }) {
  if (pendingName) return 'running';
  if (failure) return 'failed';
  return result ? 'done' : 'idle';
}

/**
 * Runs the export of the account. Unmounting cancels it.
 * @returns {{
 *   status: 'idle' | 'running' | 'done' | 'failed',
 *   progress: number,
 *   result: {fileName: string, byteCount: number, counts: object, warnings: string[]} | null,
 *   failure: {message: string} | null,
 *   startExport: () => Promise<void>,
 *   cancelExport: () => void,
 * }} `progress` is from 0 to 1.
 */
export function useExport() {
  const dispatch = useDispatch();
  const { timeZone } = useFormatter();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startExport = () =>
    runAction('export', async () => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setResult(null);
      setProgress(0);
      let lastPercent = 0;
      function onProgress(fraction) {
        const percent = Math.floor(100 * fraction);
        if (percent !== lastPercent && !controller.signal.aborted) setProgress(percent / 100);
        lastPercent = percent;
      }
      const { signal } = controller;
      const isCancelled = () => signal.aborted;
      // The export itself stops only once a pending request for an image has ended.
      const cancellation = new Promise((resolve) =>
        signal.addEventListener('abort', () => resolve(null)),
      );
      const summary = dispatch(exportAccount({ timeZone, isCancelled, onProgress }));
      setResult(await Promise.race([summary, cancellation]));
    });

  return {
    status: getStatus({ pendingName, failure, result }),
    progress,
    result,
    failure,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
