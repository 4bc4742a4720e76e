import type { Panel } from '../../panel/client/panel';
import { readHistory } from '../../panel/editor/history';
import { openText } from '../../panel/editor/open';
import type { Encoding } from '../../utils/encodings';
import { queryKeys } from '../queryKeys';

type Options = { signal: AbortSignal };

export const historyQuery = (path: string) => ({
  key: [...queryKeys.editor, 'history', path],
  read: (panel: Panel, { signal }: Options) => readHistory(panel, path, { signal }),
});

export const versionQuery = (path: string, encoding: Encoding) => ({
  key: [...queryKeys.editor, 'version', path, encoding],
  read: (panel: Panel, { signal }: Options) => openText(panel, path, { signal, encoding }),
});
