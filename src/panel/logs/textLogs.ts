import stripAnsi from 'strip-ansi';
import { z } from 'zod';

import { t } from '../../locales';
import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { rejection } from '../client/rejection';
import { parseOrThrow } from '../client/rules';
import { unescapeText } from '../client/text';
import { standsForEmpty } from './lines';

const logReply = z.object({ status: z.boolean(), msg: z.string() });

/** A log that is missing or empty can come as a refusal. */
const EMPTY_REFUSAL = /^(log is empty|logs emptied|(当前)?日志为空|没有找到运行日志)/i;

/** A crash report or a proxy's access line can quote a signature, which is as good as the key. */
const withoutSignatures = (log: string) => log.replace(/(request_token.{1,24}?)[0-9a-f]{32}/g, '$1•••');

async function readText(panel: Panel, route: string, params: Params = {}) {
  const { status, msg: text } = await panel.read(route, params, logReply, { falseIsData: true });
  if (!status && !EMPTY_REFUSAL.test(text)) throw rejection(text, params);
  return status && !standsForEmpty(text) ? withoutSignatures(stripAnsi(text)) : '';
}

/** `&` is not escaped along with these, so any other entity is the log's own text. */
const unescapeAngles = (log: string) => log.replace(/&[lg]t;/g, unescapeText);

export const readRunningLog = async (panel: Panel) =>
  unescapeAngles(await readText(panel, '/config?action=get_panel_error_logs'));

export async function readTaskLog(panel: Panel, id: number) {
  const log = await readText(panel, '/crontab?action=GetLogs', { id });
  return panel.edition.family === 'baota' ? unescapeAngles(log) : log;
}

// The panel puts the name into a file's path.
const siteNameRule = z.string().regex(/^[^\s/\\;&|$`'"<>()]+$/, { error: () => t('logs.oddSiteName') });

async function readSiteLog(panel: Panel, action: string, name: string) {
  const log = await readText(panel, `/site?action=${action}`, { siteName: parseOrThrow(siteNameRule, name) });
  return log
    .replace(/＂/g, '"')
    .replace(/＇/g, "'")
    .replace(/＜/g, '<')
    .replace(/＞/g, '>')
    .replace(/&amp;/g, '&');
}

export const readAccessLog = (panel: Panel, siteName: string) => readSiteLog(panel, 'GetSiteLogs', siteName);

export const readErrorLog = (panel: Panel, siteName: string) =>
  readSiteLog(panel, panel.edition.family === 'baota' ? 'get_site_errlog' : 'get_site_err_log', siteName);
