/** An expected failure of a service or an action. Screens choose their wording from `reason`. */
export class ServiceError extends Error {
  /**
   * @param {string} reason Machine-readable cause, such as `offline` or `wrongCode`.
   * @param {string} message Technical description without user content.
   * @param {{details?: object, cause?: unknown}} [options]
   */
  constructor(reason, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ServiceError';
    this.reason = reason;
    this.details = details;
  }
}
