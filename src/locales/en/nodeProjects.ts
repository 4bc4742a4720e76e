export const nodeProjects = {
  kind: 'Node project',
  user: 'Runs as {{user}}',
  log: 'Log, last {{count}} lines',
  copyLog: 'Copy log',
  emptyLog: 'The program has printed nothing.',
  died: '{{name}} did not start, or stopped by itself. See its log.',
  start: {
    action: 'Start',
    job: 'Start {{name}}',
    question: 'Start {{name}}?',
    message: 'The panel also makes the project’s user the owner of everything in {{path}}.',
    done: 'Started {{name}}',
  },
  restart: {
    action: 'Restart',
    job: 'Restart {{name}}',
    question: 'Restart {{name}}?',
    message:
      'It is briefly unavailable. The panel also makes the project’s user the owner of everything in {{path}}.',
    done: 'Restarted {{name}}',
  },
  stop: {
    action: 'Stop',
    job: 'Stop {{name}}',
    question: 'Stop {{name}}?',
    message: 'It is offline until you start it again.',
    done: 'Stopped {{name}}',
  },
};
