/** More than 5,000 long lines, so what is dropped here would have left the page anyway. */
const MOST_WAITING = 1_000_000;
const KEPT_FOR_RESTART = 100_000;

/** Hands output to the page no faster than it is drawn, so that a flood queues nothing ahead of a tap. */
export function createOutputFeed(write: (text: string) => void) {
  let waiting = '';
  let recent = '';
  let writing: 'new' | 'old' | null = null;

  function flush() {
    if (writing || waiting === '') return;
    const text = waiting;
    waiting = '';
    writing = 'new';
    recent = (recent + text).slice(-KEPT_FOR_RESTART);
    write(text);
  }

  return {
    isDrained: () => writing === null,
    isReplaying: () => writing === 'old',

    push(text: string) {
      waiting += text;
      if (waiting.length > 2 * MOST_WAITING) waiting = waiting.slice(-MOST_WAITING);
      flush();
    },

    onWritten() {
      writing = null;
      flush();
    },

    /** Fills a new page after the system ended the old one. */
    replay() {
      writing = 'old';
      write(recent);
    },
  };
}
