export const processes = {
  title: 'Processes',
  count_one: '{{count}} process',
  count_other: '{{count}} processes',
  search: 'Search processes',
  sortBy: 'Sort by',
  empty: 'The panel listed no processes',
  protected: 'protected',
  vital: '{{name}} keeps the panel or the system running, so it cannot be ended from here.',
  gone: '{{name}} has already ended.',
  stillThere: 'The panel reported success, but {{name}} is still running.',
  end: {
    action: 'End process',
    title: 'End {{name}} ({{pid}})',
    question: 'End {{name}} ({{pid}})?',
    message:
      'It is killed at once, with no chance to save its work. Stop a service under Applications instead.',
    remoteLogin:
      'This is the SSH server. Ending it can close open terminals and lock everyone out of SSH until it is started again.',
    done: 'Ended {{name}}',
  },
};
