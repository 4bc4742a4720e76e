import { z } from 'zod';

import { nullIfAbsent } from '../client/errors';
import { numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { readTablePage } from '../client/table';
import { siteRow, type Site } from './sites';

const HIDDEN_TYPES = ['Node', 'proxy', 'WP2', 'Python', 'Go', 'Java'];

// Without the WP Toolkit, its list is a success that holds only a text.
const projectsReply = z.union([
  z.object({ data: z.array(siteRow) }).transform(({ data }) => data),
  z.object({ result: z.string() }).transform((): Site[] => []),
]);

/** This takes the panel up to 0.3 s a row. */
async function listProjects(panel: Panel, route: string, type: string) {
  const read = panel.read(route, { table: 'sites', p: 1, limit: 1000, project_type: type }, projectsReply, {
    pace: 'long',
  });
  return (await read.catch(nullIfAbsent))?.filter(({ projectType }) => projectType === type) ?? [];
}

/** Most servers have none, which two quick calls show. */
async function countHiddenProjects(panel: Panel) {
  const [everything, listed] = await Promise.all([
    panel.read('/v2/site?action=get_site_list', {}, z.array(z.object({ id: numeric }))).catch(nullIfAbsent),
    readTablePage(panel, { table: 'sites' }, siteRow, 1, 1),
  ]);
  return (everything?.length ?? Infinity) - listed.total;
}

/** The projects that aaPanel leaves out of its site list. BaoTa lists them among the sites. */
export async function listHiddenProjects(panel: Panel) {
  if (panel.edition.family === 'baota') return [];
  if (!panel.edition.hasV2) return listProjects(panel, '/project/nodejs/get_project_list', 'Node');

  const count = await countHiddenProjects(panel);
  const projects: Site[] = [];
  for (const type of HIDDEN_TYPES) {
    if (projects.length < count)
      projects.push(...(await listProjects(panel, '/v2/data?action=getData', type)));
  }
  return projects;
}
