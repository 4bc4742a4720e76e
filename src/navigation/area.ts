import type { ComponentType } from 'react';

import type { ServerRoutes, ServerScreenProps } from '../screens/routes';

/** What one area adds to a server's dashboard. Each part is a function, so that its code loads on first use. */
export interface Area {
  screens: { [Name in keyof ServerRoutes]?: () => ComponentType<ServerScreenProps<Name>> };
}
