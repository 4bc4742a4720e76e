export { defineJob, type ErrorWording, type JobDefinition } from './definition';
export type { Ticket } from './delivery';
export { describeFailure, failedWith, HelperError, printable, valuesOf } from './errors';
export { helperRead, helperWrite, reattach, type ReadOptions, type WriteOptions } from './jobs';
export { failureSchema, type Failure, type Progress } from './states';
