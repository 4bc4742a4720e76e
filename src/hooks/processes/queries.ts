import { listProcesses } from '../../panel/processes/processes';

export const processesQuery = { key: ['processes'], read: listProcesses };
