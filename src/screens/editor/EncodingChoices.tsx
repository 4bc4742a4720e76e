import { useToast } from '../../hooks/app/useToast';
import { useText } from '../../locales/useText';
import { decodeAs, type Opened, type TextFile } from '../../panel/editor/open';
import { encodings, type Encoding } from '../../utils/encodings';
import { EncodingList } from '../shared/EncodingList';

export type EncodingChoicesProps = Omit<Extract<Opened, { kind: 'undeclared' }>, 'kind'> & {
  onDecoded: (file: TextFile) => void;
};

export function EncodingChoices({ file, choices, onDecoded }: EncodingChoicesProps) {
  const t = useText();
  const toast = useToast();
  function choose(encoding: Encoding) {
    const decoded = decodeAs(file, encoding);
    if (decoded) onDecoded(decoded);
    else toast.show(t('editor.encoding.misfit', { encoding }));
  }
  const labelOf = (encoding: Encoding) =>
    `${t(`editor.scripts.${encodings[encoding].script}`)} · ${encoding}`;
  return <EncodingList choices={choices} labelOf={labelOf} onChoose={choose} />;
}
