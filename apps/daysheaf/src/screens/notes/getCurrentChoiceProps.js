/** @type {(isCurrent: boolean) => object} The props that mark a `ListRow` as the current choice. */
export const getCurrentChoiceProps = (isCurrent) =>
  isCurrent ? { tone: 'accent', trailingIcon: 'checkmark', 'aria-current': true } : {};
