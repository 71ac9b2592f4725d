/** Options for `fc.assert`: the same cases on every run. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
