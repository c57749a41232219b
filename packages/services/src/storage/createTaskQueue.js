/**
 * Creates a function that runs asynchronous tasks one at a time, in the order of its calls.
 * @returns {<Result>(task: () => Promise<Result>) => Promise<Result>}
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
