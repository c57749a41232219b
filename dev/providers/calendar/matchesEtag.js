import { updateItem } from './items.js';

/** Evaluates the `If-Match` header of a write to `request.item`, after the fault `concurrentChange`. */
export function matchesEtag(request, faults, getEtag) {
  const isChanged = faults.takeFault(request.account.email, 'concurrentChange');
  const item = isChanged ? updateItem(request.item) : request.item;
  return [undefined, '*', getEtag(item)].includes(request.get('If-Match'));
}
