import type { Area } from '../area';
import { perEdition } from '../editions';
import { getFileBody } from './read';
import { saveFileBody } from './save';

export const editor: Area = {
  routes: { '/files?action=GetFileBody': getFileBody, '/files?action=SaveFileBody': saveFileBody },
  answerMs: { GetFileBody: perEdition(23, 18, 8) },
};
