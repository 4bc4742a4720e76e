/** `Debian 12 · up 41 days`, without those that are empty or false. */
export const joinFacts = (facts: (string | number | boolean | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
