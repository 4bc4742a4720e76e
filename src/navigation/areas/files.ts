import { FilesScreen } from '../../screens/files/FilesScreen';
import { RecycleBinScreen } from '../../screens/files/RecycleBinScreen';
import type { Area } from '../area';

export const files: Area = {
  screens: { Files: () => FilesScreen, RecycleBin: () => RecycleBinScreen },
};
