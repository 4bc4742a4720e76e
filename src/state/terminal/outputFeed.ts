/** Enough for a command's echo, answer and prompt, so that none of them waits for another. */
const MOST_IN_FLIGHT = 4096;
/** More than 5,000 long lines, so what is dropped here would have left the page anyway. */
const MOST_WAITING = 1_000_000;
const KEPT_FOR_RESTART = 100_000;

/** Hands output to the page no faster than it is drawn, so that a flood queues nothing ahead of a tap. */
export function createOutputFeed(write: (text: string) => void) {
  let waiting = '';
  let recent = '';
  let inFlight: { length: number; isReplay: boolean }[] = [];

  function flush() {
    if (waiting === '' || inFlight.reduce((sum, { length }) => sum + length, 0) >= MOST_IN_FLIGHT) return;
    const text = waiting;
    waiting = '';
    inFlight.push({ length: text.length, isReplay: false });
    recent = trimmed(recent + text, KEPT_FOR_RESTART);
    write(text);
  }

  return {
    isDrained: () => inFlight.length === 0,
    isReplaying: () => inFlight[0]?.isReplay === true,

    push(text: string) {
      waiting = trimmed(waiting + text, MOST_WAITING);
      flush();
    },

    onWritten() {
      inFlight.shift();
      flush();
    },

    /** Fills a new page after the system ended the old one. */
    replay() {
      inFlight = [{ length: recent.length, isReplay: true }];
      write(recent);
    },
  };
}

/** Cuts only at twice the length to keep, so that the copying is rare. */
const trimmed = (text: string, kept: number) => (text.length > 2 * kept ? text.slice(-kept) : text);
