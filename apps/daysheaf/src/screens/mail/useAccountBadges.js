import { CALENDAR_COLOURS } from '@daysheaf/config';
import { selectMailAccounts } from '@daysheaf/store';
import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';

const PROVIDER_NAMES = { google: 'Gmail', microsoft: 'Outlook', icloud: 'iCloud' };

function listShortNames({ provider, label, address }) {
  if (label !== address) return [label];
  const [localPart, domain] = address.split('@');
  return [PROVIDER_NAMES[provider], domain, localPart].filter(Boolean);
}

function selectAccountBadges(state) {
  const accounts = selectMailAccounts(state);
  const allNames = accounts.flatMap(listShortNames);
  const isUnique = (name) => allNames.indexOf(name) === allNames.lastIndexOf(name);
  return Object.fromEntries(
    accounts.map((account, index) => [
      account.id,
      {
        name: listShortNames(account).find(isUnique) ?? account.address,
        colour: CALENDAR_COLOURS[index % CALENDAR_COLOURS.length].hex,
      },
    ]),
  );
}

/**
 * @returns {Record<string, {name: string, colour: string}>} Each mail account's badge by id. Its
 *   name is the one that the user gave, else the first unique one of provider, domain and user.
 */
export const useAccountBadges = () => useSelector(selectAccountBadges, isEqual);
