/** A target that contains every other. */
export const WHOLE_SERVER = '*';

const contains = (outer: string, inner: string) =>
  outer === WHOLE_SERVER || inner === outer || inner.startsWith(outer.endsWith('/') ? outer : `${outer}/`);

/** Targets nest at slashes, so a folder overlaps all that is inside it. */
export const overlap = (some: string[], others: string[]) =>
  some.some((one) => others.some((other) => contains(one, other) || contains(other, one)));
