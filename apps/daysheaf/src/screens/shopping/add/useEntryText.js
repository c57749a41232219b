import { useRef } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../../context/ServicesContext.js';
import { useDraft } from '../../../shared/useDraft.js';

const CLEAR_LATENCY_MS = 500;

/**
 * The text of a field that is emptied for the next entry while the user goes on typing.
 * @param {string} draftId
 * @returns {{text: string, changeText: (value: string) => void, takeText: () => () => void}}
 *   `takeText` empties the field, and returns a function that puts the text back before any new one.
 */
export function useEntryText(draftId) {
  const { clock } = useServices();
  const [text = '', setDraft] = useDraft(draftId);
  const latestTextRef = useRef(text);
  const takenRef = useRef(null);
  const setText = (value) => {
    latestTextRef.current = value;
    setDraft(value || undefined);
  };

  // A phone's input ignores a new value that crosses a key press, and so still has the taken text.
  const changeText = (value) => {
    const taken = takenRef.current;
    const isStale =
      taken &&
      clock.getMonotonicTime() < taken.expiresAt &&
      value.length > taken.text.length &&
      value.startsWith(taken.text);
    if (!isStale) takenRef.current = null;
    setText(isStale ? value.slice(taken.text.length) : value);
  };

  const takeText = () => {
    const expiresAt = clock.getMonotonicTime() + CLEAR_LATENCY_MS;
    if (Platform.OS !== 'web') takenRef.current = { text, expiresAt };
    setText('');
    return () => {
      takenRef.current = null;
      setText([text, latestTextRef.current].filter(Boolean).join('\n'));
    };
  };

  return { text, changeText, takeText };
}
