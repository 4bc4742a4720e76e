import { z } from 'zod';

/** The panel may count each of these toward a lock-out. */
const refusalCauses = ['wrong-key', 'not-whitelisted', 'locked-out', 'basic-auth', 'api-off'] as const;

/** Calling again cannot help: these wait for the user. */
const blockingCauses = [
  ...refusalCauses,
  'access-denied',
  'needs-https',
  'certificate-untrusted',
  'certificate-changed',
  'key-missing',
] as const;

const passingCauses = [
  'panel-closed',
  'panel-restarting',
  'not-a-panel',
  'not-tls',
  'dropped-on-http',
  'name-not-found',
  'connection-refused',
  'unreachable',
  'timeout',
  'dropped',
] as const;

/** Why a panel cannot be used at all, as opposed to why one call failed. */
export const problemSchema = z.object({
  cause: z.enum([...blockingCauses, ...passingCauses]),
  /** The phone's address as the panel saw it. */
  address: z.string().optional(),
  certificate: z
    .object({
      fingerprint: z.string(),
      subject: z.string(),
      validFrom: z.number().nullable(),
      validTo: z.number().nullable(),
    })
    .optional(),
  clockIsOff: z.boolean().optional(),
});

export type Problem = z.infer<typeof problemSchema>;

export const isBlocking = (problem: Problem) => blockingCauses.some((cause) => cause === problem.cause);

export const isRefusal = (problem: Problem) => refusalCauses.some((cause) => cause === problem.cause);

/** Half of the panel's limit. From here on, only Try again sends a call. */
export const REFUSALS_BEFORE_WARNING = 10;
