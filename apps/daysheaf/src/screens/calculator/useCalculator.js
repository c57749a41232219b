import {
  addEntry,
  evaluateTokens,
  insertTokens,
  isNewResult,
  isUnfinishedExpression,
  parseExpression,
  pressKey,
} from '@daysheaf/core/calculator';
import { formatRational } from '@daysheaf/core/numbers';
import { showToast, useFormatter } from '@daysheaf/ui';
import { useMemo, useRef } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useCopyText } from '../../shared/useCopyText.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { storedHistory } from './storedValues.js';
import { useStoredCalculation } from './useStoredCalculation.js';

/**
 * @returns {{calculation: object, handleKey: (key: string) => void,
 *   pasteText: (text: string) => void, reuseTokens: (tokens: string[]) => void}} The functions keep
 *   their identity between key presses. `handleKey` takes `copy`, `paste` or a key of `pressKey`.
 */
export function useCalculator() {
  const locale = useFormatter();
  const dispatch = useReportingDispatch();
  const copyText = useCopyText();
  const { clipboard, clock, idGenerator } = useServices();
  const [calculation, setCalculation] = useStoredCalculation();
  // Several keys can arrive between two renders.
  const latestRef = useRef(calculation);

  const actions = useMemo(() => {
    const showCalculation = (nextCalculation) => {
      latestRef.current = nextCalculation;
      setCalculation(nextCalculation);
    };
    const showError = (error) => showCalculation({ ...latestRef.current, error });

    const reuseTokens = (tokens) => {
      const before = latestRef.current;
      const after = insertTokens(before, tokens);
      showCalculation(after);
      if (after.error || !isUnfinishedExpression(before)) return;
      const undo = () => showCalculation({ tokens: before.tokens, source: null });
      showToast({ message: 'Calculation replaced', action: { label: 'Undo', onPress: undo } });
    };

    const pasteText = (text) => {
      const { tokens, error } = parseExpression(text, locale);
      return error ? showError(error) : reuseTokens(tokens);
    };

    const copyResult = () => {
      const { value, error } = evaluateTokens(latestRef.current.tokens);
      if (error) return showError({ reason: error });
      const text = formatRational(value, locale, { isGrouped: false });
      return copyText(text, `Copied ${text}`);
    };

    const applyKey = (key) => {
      const before = latestRef.current;
      const after = pressKey(before, key);
      showCalculation(after);
      if (!isNewResult(before, after)) return;
      const entry = {
        id: idGenerator.createId(),
        at: clock.now(),
        expression: after.source,
        result: after.tokens,
      };
      dispatch(storedHistory.update((history) => addEntry(history, entry)));
    };

    const handleKey = (key) => {
      if (key === 'copy') return copyResult();
      if (key !== 'paste') return applyKey(key);
      return clipboard.readText().then(pasteText, () => showError({ reason: 'clipboardRefused' }));
    };

    return { handleKey, pasteText, reuseTokens };
  }, [clipboard, clock, copyText, dispatch, idGenerator, locale, setCalculation]);

  return { calculation, ...actions };
}
