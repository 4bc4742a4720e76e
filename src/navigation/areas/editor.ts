import { EditorScreen } from '../../screens/editor/EditorScreen';
import type { Area } from '../area';

export const editor: Area = { screens: { Editor: () => EditorScreen } };
