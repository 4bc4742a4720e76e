import { collectorOf, isCollecting } from '../../dev/panel/monitoring';
import { drawnCharts, touchChart } from '../support/charts';
import { pickDate, segment } from '../support/pickers';
import { control, expect, goTo, test } from '../support/flow';

const seriesCalls = ({ calls }) => calls.filter(({ params }) => params.start);

test('40 days are blocked, and 7 draw all charts', async ({ page, openServer }) => {
  const standIn = await openServer();
  await goTo(page, 'Monitoring');
  await segment(page, 'Yesterday').click();
  await expect(drawnCharts(page)).toHaveCount(5);
  const asked = seriesCalls(standIn).length;

  await segment(page, 'Custom').click();
  await pickDate(page, 'Start date', standIn.machine.now().minus({ days: 40 }));
  await goTo(page, 'Show');
  await expect(page.getByText('The range can be at most 31 days.')).toBeVisible();
  await pickDate(page, 'Start date', standIn.machine.now());
  await expect(page.getByText('The end time must be after the start time.')).toBeVisible();
  await goTo(page, 'Show', 'Cancel');
  expect(seriesCalls(standIn)).toHaveLength(asked);

  await segment(page, '7 days').click();
  await expect(drawnCharts(page)).toHaveCount(5);
  await expect(page.getByText(/^Sampled every [34] minutes/)).toBeVisible();
  const line = await drawnCharts(page).first().locator('path[fill=none]').getAttribute('d');
  expect(line!.match(/M/g), 'the line breaks at the gap').toHaveLength(2);
});

test.describe('with the phone in New York and the server in Shanghai', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("30 December to 2 January has the server's bounds, and names its clock", async ({
    page,
    openServer,
  }) => {
    const standIn = await openServer('baota-11.7');
    const newYear = standIn.machine.now().minus({ days: 3 }).startOf('year');
    const [start, end] = [newYear.minus({ days: 2 }), newYear.plus({ days: 1 })];
    Object.assign(collectorOf(standIn.machine), { daysKept: 400, spans: [{ from: 0, to: Infinity }] });
    await goTo(page, 'Monitoring');
    await segment(page, 'Yesterday').click();
    await segment(page, 'Custom').click();
    await pickDate(page, 'Start date', start);
    await pickDate(page, 'End date', end);
    await goTo(page, 'Show');

    await expect(drawnCharts(page)).toHaveCount(5);
    expect(seriesCalls(standIn).at(-1).params).toEqual({
      start: `${start.toSeconds()}`,
      end: `${end.toSeconds()}`,
    });
    await expect(page.getByText('Shop · server time, UTC+8')).toBeVisible();
    for (const [across, moment] of [
      [1 / 6, /^30 Dec 1[12]:/],
      [5 / 6, /^1 Jan 1[12]:/],
    ] as const) {
      await touchChart(page, 'Load', across);
      await expect(page.getByRole('slider', { name: 'Load' })).toHaveText(moment);
    }
  });
});

test('a drag along one chart reads them all, where their lines are drawn', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Monitoring');
  await segment(page, 'Yesterday').click();
  await expect(drawnCharts(page)).toHaveCount(5);

  const slider = page.getByRole('slider', { name: 'Load' });
  await slider.hover();
  const { x, y, width } = (await slider.boundingBox())!;
  const line = (await drawnCharts(page).first().locator('path').first().boundingBox())!;
  expect(Math.abs(line.x - x) + Math.abs(line.width - width)).toBeLessThan(3);

  await page.mouse.move(x + 10, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + (width * 14.33) / 24, y + 40, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('slider', { name: 'CPU' })).toHaveText(/^14:(19|2[01]) · 94% · php-fpm$/);
});

test('each chart draws as its reply arrives, and one that fails is retried alone', async ({
  page,
  openServer,
}) => {
  const { faults, machine } = await openServer();
  const yesterdays =
    (wanted: string) =>
    ({ action, params }) =>
      action === wanted && Number(params.end) === machine.now().startOf('day').toSeconds();
  faults.on(yesterdays('GetDiskIo'), 'cut');
  faults.on(yesterdays('GetNetWorkIo'), 'hang');
  await goTo(page, 'Monitoring');
  await segment(page, 'Yesterday').click();
  await expect(drawnCharts(page)).toHaveCount(3);
  await goTo(page, 'Retry');
  await expect(drawnCharts(page)).toHaveCount(4);
});

test('with no data, monitoring can be turned on', async ({ page, openServer }) => {
  const { machine } = await openServer();
  collectorOf(machine).spans = [];
  await goTo(page, 'Monitoring');
  await expect(page.getByText('No monitoring data; enable monitoring on the panel.')).toBeVisible();
  await goTo(page, 'Turn on monitoring', 'Turn on');
  await expect(page.getByText('No readings in this range')).toBeVisible();
  await expect(page.getByText('enable monitoring')).toBeHidden();
  await expect(control(page, 'Turn on monitoring')).toBeHidden();
  expect(isCollecting(machine)).toBe(true);
});
