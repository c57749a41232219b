import { SERVER_COLLECTIONS } from '../../database/references.js';
import { USER_FILTERS } from './userDocuments.js';

test('every server collection says how an account deletion treats it', () => {
  expect(Object.keys(USER_FILTERS).sort()).toEqual(Object.values(SERVER_COLLECTIONS).sort());
});
