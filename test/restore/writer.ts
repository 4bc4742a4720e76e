import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import type { ShopServer } from './shopServer';

export const VISITS = 'create table visits (id int auto_increment primary key);';

/** Inserts without a pause to speak of, as a busy site would. */
export async function startWriter({ mysql, database }: ShopServer) {
  const client = mysql.spawn('mysql', '--force', '--unbuffered', '-N', database.name);
  const [errors, ended] = [text(client.stderr), once(client, 'close')];
  const waitsMs: number[] = [];
  let inserts = 0;
  let isStopped = false;

  const insert = () =>
    isStopped
      ? client.stdin.end()
      : client.stdin.write(
          'set @sent = now(6); insert into visits values (); select row_count() > 0, timestampdiff(microsecond, @sent, now(6));\n',
        );
  client.stdout.on('data', (line) => {
    const [inserted, waited] = `${line}`.split('\t').map(Number);
    inserts += inserted;
    waitsMs.push(waited / 1000);
    setTimeout(insert, 10);
  });
  insert();
  await once(client.stdout, 'data');

  return async function stop() {
    isStopped = true;
    await ended;
    return { inserts, longestWaitMs: Math.max(...waitsMs), errors: await errors };
  };
}
