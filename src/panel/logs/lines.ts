export const linesOf = (log: string) => log.split(/\r?\n/).filter((line) => line.trim() !== '');

/** Some releases translate an empty log into the header of their translation file. */
export const standsForEmpty = (log: string) => log.startsWith('Project-Id-Version:');

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Web servers name months in English, whatever the server's language. */
export const monthNumber = (name: string) => String(MONTHS.indexOf(name) + 1).padStart(2, '0');

/** Web servers write each byte beyond ASCII as `\xe8`. Bytes that are not UTF-8 stay so. */
export const withoutByteEscapes = (text: string) =>
  text.replace(/(?:\\x[89a-f][\da-f])+/gi, (bytes) => {
    try {
      return decodeURIComponent(bytes.replace(/\\x/g, '%'));
    } catch {
      return bytes;
    }
  });
