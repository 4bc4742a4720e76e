/** A keyboard may add a capital or a space, or type full-width letters. */
const folded = (name: string) => name.normalize('NFKC').trim().toLowerCase();

export const isTypedName = (typed: string, name: string) => folded(typed) === folded(name);
