import type { Area } from '../area';
import { issueToken, redeemToken, socketIo } from './socketIo';
import { webSsh } from './webSocket';

export const terminal: Area = {
  routes: { '/config?action=get_tmp_token': issueToken },
  unsignedRoutes: { '/login': redeemToken },
  sockets: { '/webssh': webSsh, '/v2/webssh': webSsh, '/socket.io/': socketIo },
};
