import { createCounts } from '../../countRecords.js';

const SAMPLE_COUNT = 5;

/**
 * @param {string[]} formats The labels of the files' formats.
 * @returns {import('../importTypes.js').ImportPlan}
 */
export function createEmptyPlan(formats) {
  return {
    records: [],
    images: [],
    deletions: [],
    eventDates: null,
    formats,
    counts: createCounts(),
    updatedCounts: createCounts(),
    existingCounts: createCounts(),
    samples: { tasks: [], notes: [], events: [] },
    inferences: [],
    omissions: [],
    skipped: [],
  };
}

/** Adds `fields` to the samples of `kind`, if the preview shows that kind and has room. */
export function addSample(plan, kind, fields) {
  if (plan.samples[kind]?.length < SAMPLE_COUNT) plan.samples[kind].push(fields);
}
