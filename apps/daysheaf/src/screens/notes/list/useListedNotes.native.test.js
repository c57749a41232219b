import { createFormatter } from '@daysheaf/core';
import { createStore, restoreSession, signInWithProvider } from '@daysheaf/store';
import { createNote, readNote, saveNote } from '@daysheaf/store/notes';
import { FormatterContext } from '@daysheaf/ui';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createMemoryServices } from '../../../../../../dev/fakes/memoryServices.js';
import { useListedNotes } from './useListedNotes.js';

const NOW_MS = Date.parse('2027-02-01T09:00:00Z');
const FORMATTER = createFormatter({ languageTag: 'en-GB', timeZone: 'UTC', today: '2027-02-01' });

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

test('a save renders the list again only if it moves a row or changes its section', async () => {
  const store = createStore(createMemoryServices());
  await store.dispatch(restoreSession());
  await store.dispatch(signInWithProvider('google'));
  await store.dispatch(createNote({ id: 'a', editedAt: Date.parse('2027-01-31T12:00:00Z') }));
  await store.dispatch(createNote({ id: 'b', editedAt: Date.parse('2027-01-31T11:00:00Z') }));
  const saveTitle = (id, title) =>
    act(async () => {
      jest.advanceTimersByTime(100);
      const { note: baseNote } = await store.dispatch(readNote(id));
      await store.dispatch(saveNote({ baseNote, title }));
    });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <FormatterContext value={FORMATTER}>{children}</FormatterContext>
    </Provider>
  );
  const { result } = renderHook(() => useListedNotes(null, ''), { wrapper });
  const listKeys = () => result.current.rows.map(({ key }) => key);
  expect(listKeys()).toEqual(['section:yesterday', 'a', 'b']);

  await saveTitle('a', 'First save');
  expect(listKeys()).toEqual(['section:today', 'a', 'section:yesterday', 'b']);
  const lastResult = result.current;
  await saveTitle('a', 'Second save');
  expect(result.current).toBe(lastResult);
  await saveTitle('b', 'Third save');
  expect(listKeys()).toEqual(['section:today', 'b', 'a']);
});
