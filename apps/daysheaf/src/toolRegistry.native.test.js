import { COLLECTIONS } from '@daysheaf/core';
import Ionicons from '@expo/vector-icons/Ionicons';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DESTINATIONS } from './navigation/destinations.js';
import { advanceTime, EMAIL, renderSubscriberApp, setUpAppTests } from './testSupport/renderApp.js';
import { TOOLS } from './toolRegistry.js';

setUpAppTests();

const SCREEN_TITLES = { mail: 'Inbox' };

const listEntries = (manifestKey) => TOOLS.flatMap((tool) => tool[manifestKey] ?? []);
const getHeading = (name) => screen.getAllByRole('heading', { name })[0];

async function openLink(path) {
  const [, handleUrl] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  act(() => handleUrl({ url: `daysheaf://${path}` }));
  await advanceTime();
  await advanceTime();
}

test.each([
  ['destination', 'id', DESTINATIONS],
  ['destination', 'title', DESTINATIONS],
  ['destination', 'icon', DESTINATIONS],
  ['record type', 'noun', listEntries('recordTypes')],
  ['record type', 'collection', listEntries('recordTypes')],
  ['Today card', 'id', listEntries('todayCards')],
  ['settings row', 'id', listEntries('settingsRows')],
  ['notification settings row', 'id', listEntries('notificationSettingsRows')],
])('each %s has its own %s', (kind, key, entries) => {
  const values = entries.map((entry) => entry[key]);
  expect(values).toEqual([...new Set(values.filter(Boolean))]);
});

test.each(TOOLS)('$id has a valid id, both icon variants and known collections', (tool) => {
  const { id, icon, recordTypes = [], startupCollections = [] } = tool;
  expect(id).toMatch(/^[a-z][a-z-]*$/);
  expect([icon, `${icon}-outline`].filter((name) => !Ionicons.glyphMap[name])).toEqual([]);
  const collectionNames = recordTypes
    .filter(({ isExternal }) => !isExternal)
    .map(({ collection }) => collection);
  expect([...collectionNames, ...startupCollections].filter((name) => !COLLECTIONS[name])).toEqual(
    [],
  );
});

test('the link of each tool opens it, and shows the paywall once the plan has ended', async () => {
  const { backend } = await renderSubscriberApp();
  for (const { id, title } of TOOLS) {
    await openLink(id);
    expect(getHeading(SCREEN_TITLES[id] ?? title)).toBeOnTheScreen();
  }

  const fields = { plan: 'yearly', status: 'expired', expiresAt: Date.now() - 1 };
  backend.getAccount(EMAIL).writeRecords([{ collection: 'entitlements', id: 'current', fields }]);
  for (const { id, title } of TOOLS) {
    await openLink('trash');
    expect(getHeading('Trash')).toBeOnTheScreen();
    await openLink(id);
    expect(getHeading('Your plan has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: SCREEN_TITLES[id] ?? title })).toBeNull();
  }
}, 180_000);
