import { failure, success } from '../core/replies';
import { withPath } from './rewriting';

export const createDir = withPath((path, _call, machine) => {
  if (machine.disk.exists(path))
    return failure(machine.say('Requested directory exists!', '指定目录已存在!'));
  machine.disk.makeFolder(path, { owner: 'www', group: 'www' });
  return success(machine.say('Successfully created directory!', '目录创建成功!'));
});
