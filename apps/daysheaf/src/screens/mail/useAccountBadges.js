import { CALENDAR_COLOURS } from '@daysheaf/config';
import { selectMailAccounts } from '@daysheaf/store';
import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';

const PROVIDER_NAMES = { google: 'Gmail', microsoft: 'Outlook', icloud: 'iCloud' };

function listNames({ provider, label, address }) {
  if (label !== address) return [label];
  const [localPart, domain] = address.split('@');
  return [PROVIDER_NAMES[provider], domain, localPart, address].filter(Boolean);
}

// Takes the first name of each list. Lists that share it move on to their next names.
function chooseNames(nameLists) {
  const needsNextName = (names) =>
    names.length > 1 && nameLists.some((other) => other !== names && other[0] === names[0]);
  if (!nameLists.some(needsNextName)) return nameLists.map(([name]) => name);
  return chooseNames(nameLists.map((names) => (needsNextName(names) ? names.slice(1) : names)));
}

function selectAccountBadges(state) {
  const accounts = selectMailAccounts(state);
  return Object.fromEntries(
    chooseNames(accounts.map(listNames)).map((name, index) => [
      accounts[index].id,
      { name, colour: CALENDAR_COLOURS[index % CALENDAR_COLOURS.length].hex },
    ]),
  );
}

/**
 * @returns {Record<string, {name: string, colour: string}>} Each mail account's badge by id. Its
 *   name is the one that the user gave, else the first unique one of provider, domain and user.
 */
export const useAccountBadges = () => useSelector(selectAccountBadges, isEqual);
