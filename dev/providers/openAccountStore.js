import { ServiceError } from '@daysheaf/core';
import { openStateFile } from '../control/openStateFile.js';

/**
 * Opens the accounts of one stand-in. An account is a mutable JSON object with an `email`.
 * @param {string | undefined} stateDirectory Without it, `save` does nothing.
 * @param {string} name The name of the state file.
 */
export function openAccountStore(stateDirectory, name) {
  const stateFile = stateDirectory ? openStateFile(stateDirectory, name) : null;
  const accountsByEmail = new Map(Object.entries(stateFile?.read() ?? {}));
  const save = () => stateFile?.write(Object.fromEntries(accountsByEmail));

  return {
    save,
    list: () => [...accountsByEmail.values()],
    find: (email) => accountsByEmail.get(email),
    get(email) {
      if (!accountsByEmail.has(email)) {
        throw new ServiceError('notFound', `The ${name} stand-in has no account ${email}.`);
      }
      return accountsByEmail.get(email);
    },
    put(account) {
      accountsByEmail.set(account.email, account);
    },
    /** Makes each of `methods` async, saves after it, and replaces a missing result with `{}`. */
    createDriver: (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([methodName, method]) => [
          methodName,
          async (argument) => {
            const result = await method(argument);
            if (!/^(get|list)/.test(methodName)) save();
            return result ?? {};
          },
        ]),
      ),
  };
}
