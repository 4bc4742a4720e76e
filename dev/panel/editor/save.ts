import { posix } from 'node:path';

import { failure, success } from '../core/replies';
import { noSuchFile } from '../files/changes';
import { withPath } from '../files/rewriting';
import { sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { MAIN_CONFIG, testNginx } from '../webServer/nginxTest';
import { encode } from './encodings';
import { MOST_EDITED_BYTES } from './read';

/** A file with no extension is judged by its text. */
const isTakenForSource = (path: string, data: string) =>
  posix.extname(path)
    ? /\.(sh|py|pl|php|js|css|s?html?|jsp|aspx?|txt)$/.test(path)
    : /^#!|import |require |<\?php/.test(data) || path.includes('/script/') || !path.includes('.');

function altered(path: string, sent: string) {
  const data = path.includes('/www/server/cron')
    ? sent.replace(/shutdown|init 0|mkfs|passwd|--stdin|mke2fs/g, '[***]')
    : sent;
  return data.includes('\r\n') && isTakenForSource(path, data) ? data.replace(/\r\n?/g, '\n') : data;
}

function configRefusal(machine: Machine, { reason, file, line }: NonNullable<ReturnType<typeof testNginx>>) {
  const output =
    `${machine.now().toFormat('yyyy/MM/dd HH:mm:ss')} [emerg] 3730#3730: ${reason} in ${file}:${line}\n` +
    `nginx: configuration file ${MAIN_CONFIG} test failed\n`;
  if (!machine.isBaota) {
    return failure(`ERROR:<br><font style="color:red;">${output.replaceAll('\n', '<br>')}</font>`);
  }
  const quoted = `<pre style="color:red;white-space: pre-line;">nginx version: nginx/1.22.1 \n ${output} </pre>`;
  return { ...failure(`保存失败，因为检测到被修改的配置文件存在错误:<br>${quoted}`), conf_check: 1 };
}

export const saveFileBody = withPath((path, call, machine) => {
  const [data, knownMtime] = [call.need('data'), call.get('st_mtime')];
  const refuse = (english: string, chinese: string) => failure(machine.say(english, chinese));
  const file = machine.disk.stat(path);

  if (!file && !path.includes('.htaccess')) return noSuchFile(machine);
  if (file && sizeOf(file) > MOST_EDITED_BYTES) {
    return refuse('Files larger than 3MB cannot be edited online!', '不能在线编辑大于3MB的文件!');
  }
  if (knownMtime !== undefined && knownMtime !== String(file?.mtime) && machine.edition !== 'aapanel-6.3') {
    return refuse(
      `Failed to save, ${path} file has been changed, please refresh the content and modify it again.`,
      `保存失败，${path}文件发生改变，可能是该文件已经被其他人修改，请刷新内容后重新修改.`,
    );
  }
  if (data === 'undefined')
    return refuse('Wrong file content, please save again!', '错误的文件内容,请重新保存!');

  const before = file?.kind === 'file' && { bytes: file.bytes, mtime: file.mtime };
  const { mtime } = machine.disk.write(path, encode(altered(path, data), call.need('encoding')));
  const fault = /nginx|apache|rewrite/.test(path) && testNginx(machine);
  if (fault && before) {
    machine.disk.write(path, before.bytes, { mtime: before.mtime });
    return configRefusal(machine, fault);
  }
  machine.log(
    machine.say('File manager', '文件管理'),
    machine.say(`Successfully saved file [${path}]!`, `文件[${path}]保存成功!`),
  );
  return { ...success(machine.say('Saved!', '文件已保存!')), historys: [`${mtime}`], st_mtime: `${mtime}` };
});
