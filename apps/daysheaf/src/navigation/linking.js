import { PROVIDER_SIGN_IN } from '@daysheaf/config';
import { DESTINATIONS, SETTINGS_ID } from './destinations.js';

const createDestinationPaths = (id) => ({
  path: id,
  initialRouteName: 'Main',
  screens: { Main: '', ...(id !== SETTINGS_ID && { Record: ':noun/:id' }) },
});

/** Maps URL paths, such as `/tasks` and `/today/task/<id>`, to routes. */
export const LINKING = {
  prefixes: ['daysheaf://'],
  // Android also delivers the result of a browser sign-in as a link.
  filter: (url) => !url.startsWith(PROVIDER_SIGN_IN.returnUrl),
  config: {
    screens: {
      Welcome: 'welcome/:question?',
      SignIn: 'sign-in',
      Tabs: {
        screens: Object.fromEntries(DESTINATIONS.map(({ id }) => [id, createDestinationPaths(id)])),
      },
    },
  },
};
