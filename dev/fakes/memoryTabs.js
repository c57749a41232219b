/**
 * Creates the tabs of one browser. `createCoordinator()` returns one tab's `tabCoordinator`, with
 * an added `focus()`. As with the Web Lock, the tab that was opened or focused last leads.
 * @returns {{createCoordinator: () => object}}
 */
export function createMemoryTabGroup() {
  const subscriptions = new Set();
  let candidates = [];

  function setCandidates(nextCandidates) {
    const [previousLeader] = candidates;
    candidates = nextCandidates;
    if (candidates[0] === previousLeader) return;
    if (candidates.includes(previousLeader)) previousLeader.onLose();
    candidates[0]?.onAcquire();
  }

  function createCoordinator() {
    let candidate = null;
    const listOtherCandidates = () => candidates.filter((other) => other !== candidate);

    const coordinator = {
      focus() {
        if (candidate) setCandidates([candidate, ...listOtherCandidates()]);
      },
      requestLeadership(callbacks) {
        candidate = callbacks;
        coordinator.focus();
        return () => {
          setCandidates(listOtherCandidates());
          candidate = null;
        };
      },
      broadcast(message) {
        for (const subscription of subscriptions) {
          if (subscription.coordinator === coordinator) continue;
          Promise.resolve().then(() => {
            if (subscriptions.has(subscription)) subscription.onMessage(message);
          });
        }
      },
      subscribe(onMessage) {
        const subscription = { coordinator, onMessage };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
    };
    return coordinator;
  }

  return { createCoordinator };
}
