import { FtpAccountsScreen } from '../../screens/ftp/FtpAccountsScreen';
import { FtpFormScreen } from '../../screens/ftp/FtpFormScreen';
import type { Area } from '../area';

export const ftp: Area = { screens: { FtpAccounts: () => FtpAccountsScreen, FtpForm: () => FtpFormScreen } };
