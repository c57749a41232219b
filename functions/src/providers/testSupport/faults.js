import { ServiceError } from '@daysheaf/core';

/** @typedef {(sendRequest: () => Promise<Response>) => Promise<Response>} Fault */

/** Returns the fault that answers with `status` and does not send the request. */
export const createResponder = (status) => async () => Response.json({}, { status });

/** @type {Fault} */
export async function loseResponse(sendRequest) {
  await sendRequest();
  throw new ServiceError('providerUnavailable', 'The response was lost.');
}

/**
 * Passes each further request of a test calendar through the fault that `selectFault` returns.
 * @param {object} calendar
 * @param {(request: {index: number, isWrite: boolean, writeIndex: number | null}) => Fault | false}
 *   selectFault
 * @returns {object[]} The list to which the requests are appended.
 */
export function interceptRequests({ sendRead, sendWrite, sendRequest }, selectFault) {
  const requests = [];
  for (const mock of [sendRead, sendWrite]) {
    mock.mockImplementation((url, init) => {
      const isWrite = mock === sendWrite;
      const writeIndex = isWrite ? requests.filter((request) => request.isWrite).length : null;
      requests.push({ index: requests.length, isWrite, writeIndex });
      const fault = selectFault(requests.at(-1));
      return fault ? fault(() => sendRequest(url, init)) : sendRequest(url, init);
    });
  }
  return requests;
}
