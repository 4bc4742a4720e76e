import { z } from 'zod';

export const editionSchema = z.object({
  family: z.enum(['aapanel', 'baota']),
  version: z.string(),
  /** Whether the `/v2` routes exist, as they do from aaPanel 7. */
  hasV2: z.boolean(),
});

export type Edition = z.infer<typeof editionSchema>;

const numbersOf = (version: string) => version.split('.').map((part) => parseInt(part, 10) || 0);

export function isOlderThan({ version }: Pick<Edition, 'version'>, release: string) {
  const own = numbersOf(version);
  const gap = numbersOf(release)
    .map((number, index) => number - (own[index] ?? 0))
    .find((difference) => difference !== 0);
  return gap !== undefined && gap > 0;
}
