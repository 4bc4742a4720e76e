export const linesOf = (log: string) => log.split(/\r?\n/).filter((line) => line.trim() !== '');

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Web servers name months in English, whatever the server's language. */
export const monthNumber = (name: string) => String(MONTHS.indexOf(name) + 1).padStart(2, '0');
