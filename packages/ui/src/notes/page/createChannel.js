/**
 * One end of the calls between the app and the editor's page, in messages that JSON can carry.
 * @param {(message: object) => void} sendMessage
 * @param {Record<string, Function>} methods What the other end can call.
 * @returns {{notify: Function, request: Function, receive: (message: object) => Promise<void>}}
 *   `request(name, values, timeoutMs?)` resolves to the result, or to undefined after `timeoutMs`.
 */
export function createChannel(sendMessage, methods) {
  const pendingRequests = new Map();
  let lastId = 0;

  function request(name, values, timeoutMs) {
    const id = ++lastId;
    let timer;
    return new Promise((resolve, reject) => {
      if (timeoutMs) timer = setTimeout(resolve, timeoutMs);
      pendingRequests.set(id, ({ result, hasFailed }) =>
        hasFailed ? reject(new Error(`The call of ${name} failed.`)) : resolve(result),
      );
      sendMessage({ id, name, values });
    }).finally(() => {
      clearTimeout(timer);
      pendingRequests.delete(id);
    });
  }

  async function receive({ id, name, values, ...reply }) {
    if (!name) return pendingRequests.get(id)?.(reply);
    if (!id) return methods[name](...values);
    try {
      sendMessage({ id, result: await methods[name](...values) });
    } catch {
      sendMessage({ id, hasFailed: true });
    }
  }

  return { notify: (name, values) => sendMessage({ name, values }), request, receive };
}
