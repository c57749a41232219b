import { MINUTE_MS } from '@daysheaf/config';
import { selectClock, stopBackgroundWork } from '../../index.js';
import { advanceTime, signInDevice, START_MS, useFakeTime } from '../testSupport/testDevices.js';

useFakeTime();

test('the clock changes at the minute boundary and on foreground', async () => {
  jest.setSystemTime(START_MS + 50_000);
  const { select, services } = await signInDevice();
  await advanceTime(15_000);
  expect(select(selectClock)).toEqual({ nowMs: START_MS + MINUTE_MS, timeZone: 'Europe/Berlin' });

  services.clock.getTimeZone = () => 'Asia/Tokyo';
  services.appLifecycle.emit('active');
  expect(select(selectClock)).toEqual({ nowMs: START_MS + 65_000, timeZone: 'Asia/Tokyo' });
});

test('stopBackgroundWork leaves no timer', async () => {
  const device = await signInDevice();
  expect(jest.getTimerCount()).toBeGreaterThan(0);
  await device.run(stopBackgroundWork());
  expect(jest.getTimerCount()).toBe(0);
});
