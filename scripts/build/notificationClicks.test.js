import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

const script = readFileSync(
  path.join(__dirname, '../../apps/daysheaf/public/notificationClicks.js'),
);
const REQUEST = { id: 'a', link: { toolId: 'mail', noun: 'message', id: 'x/1' } };

const createTab = (pathname, frameType = 'top-level') => ({
  url: `https://app.example.test${pathname}`,
  frameType,
  focus: jest.fn(),
  postMessage: jest.fn(),
});

async function clickNotification({ action, tabs, openWindow, request = REQUEST }) {
  const listeners = {};
  const self = {
    addEventListener: (type, listener) => (listeners[type] = listener),
    clients: { matchAll: async () => tabs, openWindow },
  };
  runInNewContext(script, { self, URL });
  const notification = { data: request, close() {} };
  await new Promise((waitUntil) =>
    listeners.notificationclick({ action, notification, waitUntil }),
  );
}

test.each([
  ['', 'open', 1],
  ['snooze', 'snooze', 0],
])(
  'the action "%s" reaches only the last used tab of the app',
  async (action, name, focusCount) => {
    const tabs = [
      createTab('/__/auth/handler'),
      createTab('/', 'nested'),
      createTab('/tasks'),
      createTab('/'),
    ];
    await clickNotification({ action, tabs });
    const message = { type: 'notificationResponse', action: name, request: REQUEST };
    expect(tabs.map((tab) => tab.postMessage.mock.calls)).toEqual([[], [], [[message]], []]);
    expect(tabs[2].focus).toHaveBeenCalledTimes(focusCount);
  },
);

test.each([
  [REQUEST.link, '/mail/message/x%2F1'],
  [{ toolId: 'alarms' }, '/alarms'],
])('without a tab, the link %j opens %s, which gets the action', async (link, expectedPath) => {
  const newTab = createTab(expectedPath);
  const openWindow = jest.fn(async () => newTab);
  await clickNotification({ action: 'done', tabs: [], openWindow, request: { link } });
  expect(openWindow.mock.calls).toEqual([[expectedPath]]);
  expect(newTab.postMessage.mock.lastCall[0].action).toBe('done');
});
