import type { Area } from '../area';
import { perEdition } from '../editions';
import { editorJobs } from './jobs';
import { getFileBody } from './read';

export const editor: Area = {
  routes: { '/files?action=GetFileBody': getFileBody },
  jobs: editorJobs,
  answerMs: { GetFileBody: perEdition(23, 18, 8) },
};
