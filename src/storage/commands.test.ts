import { expect, test, vi } from 'vitest';

import release100 from '../../test/stored/1.0.0.json';
import sealed110 from '../../test/stored/1.1.0-commands.json';
import { createMemoryServices } from '../../test/support/memoryServices';
import { createCommandStore, starterCommands } from './commands';
import { createStorage } from './storage';

const launch = (phone) => createCommandStore(phone, createStorage(phone.textStore));

function phoneFromRelease100() {
  const phone = createMemoryServices();
  for (const key of ['command-history/s1', 'saved-commands/s1'])
    phone.textStore.items.set(key, JSON.stringify(release100[key]));
  return phone;
}

const stored = { history: release100['command-history/s1'].data, saved: ['df -h'] };

test('a command outlasts a restart, and is readable nowhere on the phone', async () => {
  const phone = createMemoryServices();
  await launch(phone).addToHistory('s1', 'mysql -pSECRET');
  expect(phone.textStore.items.size).toBe(0);
  expect(Buffer.from(await phone.files.kept.read('s1', 'commands')).includes('SECRET')).toBe(false);
  expect(await launch(phone).load('s1')).toMatchObject({
    history: [{ command: 'mysql -pSECRET' }],
    saved: starterCommands,
  });
  expect((await launch(phone).load('s2')).history).toEqual([]);
});

test('the history keeps the newest 100, each once', async () => {
  const commands = launch(createMemoryServices());
  await Promise.all(
    [...Array(120).keys(), 50].map((number) => commands.addToHistory('s1', `echo ${number}`)),
  );
  const { history } = await commands.load('s1');
  expect(history).toHaveLength(100);
  expect([history[0].command, history[1].command, history[99].command]).toEqual([
    'echo 50',
    'echo 119',
    'echo 20',
  ]);
});

test("1.0's commands are encrypted at launch, and their plain copies removed", async () => {
  const phone = phoneFromRelease100();
  await launch(phone).encryptPlainCopies();
  expect(phone.textStore.items.size).toBe(0);
  expect(await launch(phone).load('s1')).toMatchObject(stored);
});

test('the plain copies stay while the encrypted one cannot be written', async () => {
  const phone = phoneFromRelease100();
  const write = vi.spyOn(phone.files.kept, 'write').mockRejectedValue(new Error('No space'));
  await expect(launch(phone).load('s1')).rejects.toThrow('No space');
  write.mockRestore();
  expect(await launch(phone).load('s1')).toMatchObject(stored);
});

test('the file as 1.1.0 stored it opens whole, and without its key the lists start again', async () => {
  const phone = createMemoryServices();
  await phone.files.kept.write('s1', 'commands', Buffer.from(sealed110.file, 'base64'));
  expect(await launch(phone).load('s1')).toEqual({ history: [], saved: starterCommands });
  await phone.keyStore.set('draft-key.s1', sealed110.key);
  expect(await launch(phone).load('s1')).toMatchObject(stored);
});

test('a key store that fails once costs no saved command', async () => {
  const phone = phoneFromRelease100();
  await launch(phone).encryptPlainCopies();
  const commands = launch(phone);
  vi.spyOn(phone.keyStore, 'get').mockRejectedValueOnce(new Error('Busy'));
  await expect(commands.load('s1')).rejects.toThrow('Busy');
  await commands.addToHistory('s1', 'uptime');
  vi.mocked(phone.keyStore.get).mockRejectedValueOnce(new Error('Busy'));
  await expect(commands.addToHistory('s1', 'top')).rejects.toThrow('Busy');
  expect((await launch(phone).load('s1')).saved).toEqual(stored.saved);
});
