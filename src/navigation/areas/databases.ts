import { CreateDatabaseScreen } from '../../screens/databases/CreateDatabaseScreen';
import { DatabaseDetailScreen } from '../../screens/databases/DatabaseDetailScreen';
import { DatabasesScreen } from '../../screens/databases/DatabasesScreen';
import { ImportScreen } from '../../screens/databases/ImportScreen';
import type { Area } from '../area';

export const databases: Area = {
  screens: {
    Databases: () => DatabasesScreen,
    DatabaseDetail: () => DatabaseDetailScreen,
    DatabaseImport: () => ImportScreen,
    CreateDatabase: () => CreateDatabaseScreen,
  },
};
