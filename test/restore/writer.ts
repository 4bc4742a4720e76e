import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import type { ShopServer } from './shopServer';

export const VISITS = 'create table visits (id int auto_increment primary key);';

/** Inserts into `visits` without a pause to speak of, as a busy site would. An error ends it. */
export async function startWriter({ mysql, database }: ShopServer) {
  const client = mysql.spawn('mysql', '--unbuffered', '-N', database.name);
  const [errors, ended] = [text(client.stderr), once(client, 'close')];
  const waitsMs: number[] = [];
  let isStopped = false;

  const insert = () =>
    isStopped
      ? client.stdin.end()
      : client.stdin.write(
          'set @sent = now(6); insert into visits values (); select timestampdiff(microsecond, @sent, now(6));\n',
        );
  client.stdout.on('data', (waited) => {
    waitsMs.push(Number(waited) / 1000);
    setTimeout(insert, 10);
  });
  insert();
  await once(client.stdout, 'data');

  return async function stop() {
    isStopped = true;
    await ended;
    return { inserts: waitsMs.length, longestWaitMs: Math.max(...waitsMs), errors: await errors };
  };
}
