import { latestEditionNames } from '../../dev/panel/editions';
import { addFtpAccount, ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import { testPasswords } from '../../dev/testLogins';
import { control, expect, goTo, repeatedOn, test } from '../support/flow';

for (const edition of repeatedOn(latestEditionNames)) {
  test(`an account is created, edited, disabled and deleted on ${edition}`, async ({ page, openServer }) => {
    const { machine } = await openServer(edition);
    const stored = () => ftpAccountsOf(machine).all.find(({ name }) => name === 'designer');
    await goTo(page, 'More', 'FTP', 'Create FTP Account');
    await page.getByLabel('Username').fill('Designer ');
    const password = await page.getByLabel('Password', { exact: true }).inputValue();
    await goTo(page, 'Create');
    await expect(control(page, 'designer')).toContainText('/www/wwwroot/designer');

    await goTo(page, 'Actions for designer', 'Edit');
    await page.getByLabel('Path').fill('/www/wwwroot/artwork/');
    await page.getByLabel('Note').fill('R&D <logos>');
    await goTo(page, 'Save');
    await expect(control(page, 'designer')).toContainText('R&D <logos>');
    await goTo(page, 'Actions for designer', 'Disable');
    await expect(control(page, 'designer')).toContainText('disabled');
    expect(stored()).toMatchObject({ path: '/www/wwwroot/artwork', loginPassword: password, status: '0' });

    await goTo(page, 'Actions for designer', 'Delete', 'Delete');
    await expect(page.getByText('Deleted designer')).toBeVisible();
    expect(stored()).toBeUndefined();
  });
}

test('a site’s first account is named after it, and starts in its root', async ({ page, openServer }) => {
  const { machine } = await openServer();
  await goTo(page, 'Sites', 'status.example.test');
  await expect(control(page, 'FTP account')).toContainText('Add one');
  await goTo(page, 'FTP account', 'Create');
  await expect
    .poll(() => ftpAccountsOf(machine).all.at(-1))
    .toMatchObject({ name: 'status_example', path: '/www/wwwroot/status.example.test' });
});

test('a new password can be copied, and is neither shown nor kept', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'FTP', 'Actions for shop_ftp', 'Change password', 'Generate');
  const password = await page.getByLabel('New password').inputValue();
  await goTo(page, 'Save');
  await expect(page.getByText('Changed the password of shop_ftp')).toBeVisible();

  await goTo(page, 'shop_ftp', 'Copy all');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Host: 127.0.0.1\nPort: 21\nUsername: shop_ftp\nPassword: ${password}`,
  );
  expect(await page.evaluate(() => document.body.innerHTML + JSON.stringify(sessionStorage))).not.toContain(
    password,
  );

  await goTo(page, 'Done');
  await page.context().setOffline(true);
  await goTo(page, 'shop_ftp');
  await expect(page.getByRole('dialog')).toContainText('as soon as the phone is connected');
  await expect(control(page, 'Copy Password')).toBeHidden();
});

test('search finds a name with an underscore beyond the first page', async ({ page, openServer }) => {
  const { machine } = await openServer();
  for (let number = 1; number <= 30; number += 1) {
    addFtpAccount(machine, { name: `client${number}`, password: testPasswords.ftp, path: '/srv/clients' });
  }
  await goTo(page, 'More', 'FTP');
  await expect(page.getByText('34 accounts')).toBeVisible();
  await goTo(page, 'Search');
  await page.getByLabel('Search accounts').fill('Docs_');
  await expect(control(page, 'docs_deploy')).toBeVisible();
  await expect(control(page, 'client30')).toBeHidden();
});
