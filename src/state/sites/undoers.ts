import { domainChange, proxyChange, redirectChange, wwwChange } from './routingChanges';
import * as settings from './settingChanges';

export const siteUndoers = [
  settings.statusChange,
  settings.phpChange,
  settings.documentsChange,
  settings.servedFolderChange,
  settings.expiryChange,
  settings.phpLimitsChange,
  domainChange,
  redirectChange,
  wwwChange,
  proxyChange,
].map(({ undoer }) => undoer);
