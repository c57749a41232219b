import { findGridTarget } from '@daysheaf/core/calendarLayout';
import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { GridContext } from './GridContext.js';
import { useDragGuards } from './useDragGuards';

const LONG_PRESS_MS = 350;
const CLICK_TOLERANCE = 7;
const AUTO_SCROLL_INTERVAL_MS = 16;

const isMouse = ({ pointerType }) => Platform.OS === 'web' && pointerType === PointerType.MOUSE;
// In a browser, Enter and the space bar on a focused event also start gestures.
const isFinger = (event) => !isMouse(event) && event.pointerType !== PointerType.KEY;
const pickTimes = ({ allDay, start, end }) => ({ allDay, start, end });
const hasSameTimes = (left, right) => left.startMs === right.startMs && left.endMs === right.endMs;

function createGesture(handlersRef) {
  const createPan = (acceptsPointer) =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((event) => acceptsPointer(event) && handlersRef.current.recordPress(event))
      .onStart((event) => acceptsPointer(event) && handlersRef.current.startDrag(event))
      .onUpdate((event) => acceptsPointer(event) && handlersRef.current.updateDrag(event))
      .onEnd((event, isDrop) => acceptsPointer(event) && handlersRef.current.endDrag(isDrop));
  const longPress = createPan(isFinger).activateAfterLongPress(LONG_PRESS_MS);
  if (Platform.OS !== 'web') return longPress;
  return Gesture.Simultaneous(longPress, createPan(isMouse).minDistance(CLICK_TOLERANCE));
}

/**
 * Creates, moves and resizes events: at once with a mouse, and after a long press with a finger.
 * @param {{items: object[], getTimes: (drag: object) => object, onTap?: (times: object) => void,
 *   scrollTowards?: (y: number) => number}} options `onTap` replaces creating an event on a tap.
 *   `scrollTowards` scrolls when `y` is at an edge of the viewport and returns the distance.
 * @returns {{elementRef: object, gesture: object, handleBackdropPress: () => void,
 *   draft: {occurrence?: object, times: object} | null}}
 */
export function useGridDrag({ items, getTimes, onTap, scrollTowards }) {
  const { describeOccurrence, onMove, onCreate } = useContext(GridContext);
  const elementRef = useRef(null);
  const dragRef = useRef(null);
  const handlersRef = useRef(null);
  const [gesture] = useState(() => createGesture(handlersRef));
  const [draft, setDraft] = useState(null);

  const recordPress = (event) => {
    const target = findGridTarget(items, event, isMouse(event) ? 7 : 14);
    const occurrence = target?.item.occurrence;
    dragRef.current = {
      from: { x: event.x, y: event.y },
      occurrence,
      isResize: target?.isResize,
      isAllowed: occurrence ? describeOccurrence(occurrence).isMovable : !target,
    };
  };

  const updateDrag = ({ x, y }) => {
    const drag = dragRef.current;
    if (!drag.isActive) return;
    drag.to = { x, y };
    const times = getTimes(drag);
    if (drag.times && hasSameTimes(times, drag.times)) return;
    drag.times = times;
    setDraft({ occurrence: drag.occurrence, times });
  };

  const startDrag = (event) => {
    const drag = Object.assign(dragRef.current, { hasStarted: true });
    drag.isActive = drag.isAllowed;
    // A finger drifts during the long press.
    if (!isMouse(event)) drag.from = { x: event.x, y: event.y };
    updateDrag(event);
  };

  const endDrag = async (isDrop) => {
    const { isActive, occurrence, times } = dragRef.current;
    dragRef.current.isActive = false;
    if (isActive && isDrop) {
      if (!occurrence) onCreate(pickTimes(times));
      else if (!hasSameTimes(times, occurrence)) await onMove(occurrence, pickTimes(times));
    }
    if (!dragRef.current.isActive) setDraft(null);
  };

  // The point comes from the gesture, since a browser's click has no `locationY`.
  const handleBackdropPress = () => {
    const { from, hasStarted } = dragRef.current ?? {};
    if (from && !hasStarted) (onTap ?? onCreate)(pickTimes(getTimes({ from, to: from })));
  };

  useLayoutEffect(() => {
    handlersRef.current = { recordPress, startDrag, updateDrag, endDrag };
  });
  useDragGuards(elementRef, dragRef, () => endDrag(false));

  const isDragging = draft !== null;
  useEffect(() => {
    if (!isDragging || !scrollTowards) return undefined;
    const timer = setInterval(() => {
      const { isActive, to } = dragRef.current;
      if (isActive) handlersRef.current.updateDrag({ x: to.x, y: to.y + scrollTowards(to.y) });
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging, scrollTowards]);

  return { elementRef, gesture, draft, handleBackdropPress };
}
