import { z } from 'zod';

import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';
import { mysqlPaths } from './mainProcess';

const findMysql = defineJob({ name: 'applications.find_mysql', result: z.object({ isFound: z.boolean() }) });

/** MySQL writes its pid file only after it has recovered its tables, and seems stopped until then. */
export async function hasMysqlProcess(panel: Panel) {
  const { dataFolder } = await mysqlPaths(panel);
  return (await helperRead(panel, findMysql, { dataFolder })).isFound;
}
