import { screen, waitFor, within } from '@testing-library/react-native';

import { firewallOf } from '../../dev/panel/firewall/state';
import { addSite } from '../../dev/panel/sites/state';
import { addTask, tasksOf } from '../../dev/panel/tasks/state';
import { SitesScreen } from '../../src/screens/sites/SitesScreen';
import { pullToRefresh } from '../support/phoneEvents';
import { goTo, renderApp, renderServer, startPanel } from '../support/renderApp';

test('a pull finds that a server has gone offline', async () => {
  const standIn = await startPanel();
  await renderApp([standIn]);
  await screen.findByText('online');
  // The last alert shows that no check is still on the wire.
  await screen.findByText(/has no backup|\+\d more/);
  await standIn.stop();
  await pullToRefresh();
  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('offline')).toBeOnTheScreen();
});

test('a pull brings in a new site', async () => {
  const { standIn } = await renderServer();
  await goTo('Sites');
  await screen.findByText('status.example.test');
  addSite(standIn.machine, { name: 'new.example.test' });
  await pullToRefresh(within(screen.UNSAFE_getByType(SitesScreen)));
  expect(await screen.findByText('new.example.test')).toBeOnTheScreen();
});

test('a pull lists the folder again', async () => {
  const { standIn } = await renderServer('aapanel-6.8');
  await goTo('Files');
  await screen.findByText('docs.example.test');
  standIn.machine.disk.write('/www/wwwroot/a.png', 'picture');
  await pullToRefresh();
  expect(await screen.findByText('a.png')).toBeOnTheScreen();
});

test('a pull shows that a backup’s file has gone, and takes its Restore away', async () => {
  const { standIn } = await renderServer('baota-11.7');
  await goTo('More', 'Databases', 'analytics');
  await screen.findByText('Restore');
  standIn.machine.disk.remove('/www/backup/database');
  await pullToRefresh();
  await screen.findByText('The file is missing');
  expect(screen.queryByText('Restore')).toBeNull();
});

test("a pull shows a port that was opened in a shell, despite BaoTa's cache", async () => {
  const { standIn } = await renderServer('baota-11.8');
  await goTo('More', 'Firewall');
  await screen.findByText('8888 · Panel');
  const rule = { Port: '25', Protocol: 'tcp', Address: 'all', Strategy: 'accept', brief: '' };
  firewallOf(standIn.machine).rules.push(rule);
  await pullToRefresh();
  expect(await screen.findByText('25 · SMTP')).toBeOnTheScreen();
});

test('a pull fetches a log’s newest entries', async () => {
  const { standIn } = await renderServer();
  await goTo('More', 'Logs');
  await screen.findByText(/robots\.txt/);
  standIn.machine.log('File manager', 'Saved [index.php]');
  await pullToRefresh();
  expect(await screen.findByText('Saved [index.php]')).toBeOnTheScreen();
});

test('a pull on an empty list shows a new task', async () => {
  const { standIn } = await renderServer();
  tasksOf(standIn.machine).all = [];
  await goTo('More', 'Scheduled Tasks');
  await screen.findByText('No scheduled tasks');
  addTask(standIn.machine, { name: 'Made elsewhere' });
  await pullToRefresh();
  expect(await screen.findByText('Made elsewhere')).toBeOnTheScreen();
});

test('a pull finds that the FTP server has stopped', async () => {
  const { standIn } = await renderServer();
  await goTo('More', 'FTP');
  await screen.findByText('old_ftp');
  standIn.machine.services['pure-ftpd'].running = false;
  // A pull during the first read of the services only joins that read.
  await waitFor(
    async () => {
      await pullToRefresh();
      expect(screen.getByText(/FTP server is stopped/)).toBeOnTheScreen();
    },
    { interval: 2000 },
  );
});
