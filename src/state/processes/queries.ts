import { listProcesses } from '../../panel/processes/processes';
import { queryKeys } from '../queryKeys';

export const processesQuery = { key: queryKeys.processes, read: listProcesses };
