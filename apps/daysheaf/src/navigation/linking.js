import { ACCOUNT_RETURN_URL, PROVIDER_SIGN_IN } from '@daysheaf/config';
import { DESTINATIONS, isMenuScreen } from './destinations.js';

const createDestinationPaths = (destination) => ({
  path: destination.id,
  initialRouteName: 'Main',
  screens: { Main: '', ...(!isMenuScreen(destination) && { Record: ':noun/:id' }) },
});

/** Maps URL paths, such as `/tasks` and `/today/task/<id>`, to routes. */
export const LINKING = {
  prefixes: ['daysheaf://'],
  // Android also delivers the result of a browser session as a link.
  filter: (url) =>
    !url.startsWith(PROVIDER_SIGN_IN.returnUrl) && !url.startsWith(ACCOUNT_RETURN_URL),
  config: {
    screens: {
      Welcome: 'welcome/:question?',
      SignIn: 'sign-in',
      Tabs: {
        screens: Object.fromEntries(
          DESTINATIONS.map((destination) => [destination.id, createDestinationPaths(destination)]),
        ),
      },
    },
  },
};
