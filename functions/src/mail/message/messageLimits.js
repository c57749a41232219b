/** Bounds on what is read from one message. Lengths are in characters. */
export const MESSAGE_LIMITS = Object.freeze({
  partCount: 300,
  bodyBytes: 12_000_000,
  textLength: 500_000,
  htmlLength: 1_000_000,
  inlineImageBytes: 3_000_000,
  elementCount: 50_000,
  elementDepth: 400,
  renderedLength: 7_000_000,
  renderTimeoutMs: 4_000,
  referenceCount: 50,
  attachedMessageCount: 5,
  attachedMessageBytes: 100_000,
  calendarBytes: 200_000,
  fileNameLength: 255,
});
