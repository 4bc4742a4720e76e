import type { Page } from '@playwright/test';

import type { StandIn } from '../../dev/panel/standIn';
import { DEMO_SSH_PASSWORD, sshdOf } from '../../dev/panel/terminal/sshd';
import { expect, goTo } from './flow';

export const outputFrame = (page: Page) => page.frameLocator('iframe[title="Terminal output"]');
export const output = (page: Page) => outputFrame(page).locator('.xterm-rows');
export const commandField = (page: Page) => page.getByLabel('Command', { exact: true });

export async function run(page: Page, command: string) {
  await commandField(page).fill(command);
  await goTo(page, 'Send');
}

export async function logIn(page: Page, password = DEMO_SSH_PASSWORD) {
  await page.getByLabel('SSH password').fill(password);
  await goTo(page, 'Log in');
}

/** From a server's dashboard to its first prompt. Returns the stand-in's end of the shell. */
export async function openShell(page: Page, standIn: StandIn) {
  await goTo(page, 'Terminal');
  if (standIn.edition === 'aapanel-6.3') {
    await goTo(page, 'Enter SSH login');
    await logIn(page);
  } else if (!standIn.machine.isBaota) await goTo(page, 'Open terminal');
  await expect(output(page)).toContainText(':~#');
  return sshdOf(standIn.machine).shells.at(-1)!;
}
