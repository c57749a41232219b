import { createFormatter } from '@daysheaf/core';
import { getPeriod } from '@daysheaf/core/calendarLayout';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { FormatterContext } from '../../theme/FormatterContext.js';
import Pager from '../Pager.js';
import CalendarGrid from './CalendarGrid.js';

const SETTINGS = { languageTag: 'en-GB', firstWeekday: 1, timeZone: 'UTC', today: '2026-10-19' };
const MEETING = {
  key: 'meeting',
  allDay: false,
  startMs: Date.parse('2026-10-19T09:00:00Z'),
  endMs: Date.parse('2026-10-19T10:00:00Z'),
};

function renderGrid(view, isMovable) {
  const callbacks = {
    describeOccurrence: () => ({ title: 'Meeting', label: 'Meeting', colour: 'red', isMovable }),
    onOpen: jest.fn(),
    onMove: jest.fn(),
    onCreate: jest.fn(),
  };
  const period = getPeriod({ ...SETTINGS, view, date: SETTINGS.today });
  const renderPage = (_, size) => (
    <CalendarGrid {...{ period, size, callbacks }} occurrences={[MEETING]} nowMs={MEETING.endMs} />
  );
  render(
    <FormatterContext value={createFormatter(SETTINGS)}>
      <Pager index={0} renderPage={renderPage} />
    </FormatterContext>,
  );
  act(() => screen.root.props.onLayout({ nativeEvent: { layout: { width: 360, height: 524 } } }));
  return callbacks;
}

const dragFinger = (from, to) =>
  act(async () =>
    fireGestureHandler(screen.UNSAFE_getAllByType(GestureDetector).at(-1).props.gesture, [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to },
    ]),
  );

jest.useFakeTimers();
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

describe.each([
  ['week', { x: 20, y: 560 }, { x: 70, y: 590 }, '2026-10-20T09:30:00Z'],
  ['month', { x: 20, y: 335 }, { x: 70, y: 435 }, '2026-10-27T09:00:00Z'],
])('in the %s view', (view, from, to, start) => {
  test('a drag moves an event', async () => {
    const { onMove } = renderGrid(view, true);
    await dragFinger(from, to);
    expect(onMove.mock.calls).toMatchObject([[MEETING, { start }]]);
  });

  test('a read-only event opens but ignores a drag', async () => {
    const { onOpen, onMove, onCreate } = renderGrid(view, false);
    await dragFinger(from, to);
    fireEvent.press(screen.getByRole('button', { name: 'Meeting' }));
    expect([onOpen, onMove, onCreate].map(({ mock }) => mock.calls)).toEqual([[[MEETING]], [], []]);
  });
});
