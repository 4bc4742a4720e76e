export const restart = {
  panel: {
    title: 'Restart panel',
    question: 'Restart the panel?',
    message: 'The panel is unavailable for about 10 seconds, and open terminals close. Sites keep running.',
    action: 'Restart panel',
    stopping: 'Stopping the panel',
    returning: 'Waiting for the panel to return',
    done: 'Restarted the panel',
    noEffect: 'The panel is answering, but it did not restart.',
    notBack_one: 'The panel has not returned after {{count}} minute. Log in over SSH and run “bt start”.',
    notBack_other: 'The panel has not returned after {{count}} minutes. Log in over SSH and run “bt start”.',
  },
  server: {
    title: 'Reboot server',
    question: 'Reboot the server?',
    message:
      'Every site and database is offline until it has started again, usually for a few minutes. If it does not start, you will need your provider’s console.',
    action: 'Reboot',
    stopping: 'Shutting down',
    returning: 'Waiting for the server to return',
    done: 'Rebooted the server',
    noEffect: 'The server is answering, but it did not reboot.',
    notBack_one: 'The server has not returned after {{count}} minute. Check it in your provider’s console.',
    notBack_other:
      'The server has not returned after {{count}} minutes. Check it in your provider’s console.',
  },
  monitoringChanged: 'The restart may have changed the monitoring setting. Check it under Monitoring.',
};
