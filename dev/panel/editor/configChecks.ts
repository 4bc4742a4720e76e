import type { Machine } from '../machine/machine';
import { testConfig } from '../services/configs';
import { testNginx } from '../webServer/nginxTest';

interface ConfigCheck {
  test(machine: Machine, options: never): { file: string | null } | null;
  apply?(machine: Machine): boolean;
}

/** The counterparts of the helper's modules that test a saved config. */
export const configChecks: Partial<Record<string, ConfigCheck>> = {
  'applications.config': { test: testConfig },
  'webserver.config': { test: testNginx, apply: ({ services }) => services.nginx.running },
};
