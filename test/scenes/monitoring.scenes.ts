import { collectorOf } from '../../dev/panel/monitoring';
import { drawnCharts, touchChart } from '../support/charts';
import { segment } from '../support/pickers';
import { control, expect, goTo, scenes } from '../support/scenes';

scenes('monitoring', async ({ page, openServer, capture }) => {
  const { faults } = await openServer();
  await goTo(page, 'More', 'Monitoring');
  await expect(drawnCharts(page)).toHaveCount(5);
  await capture('today');

  await segment(page, 'Yesterday').click();
  await expect(drawnCharts(page)).toHaveCount(5);
  await capture('yesterday');
  await touchChart(page, 'CPU', 14.33 / 24);
  await capture('reading');

  await segment(page, '7 days').click();
  await expect(drawnCharts(page)).toHaveCount(5);
  await capture('week');
  await touchChart(page, 'Network', 0.9);
  await capture('rates');

  await segment(page, 'Custom').click();
  await capture('range');
  await page.getByRole('button', { name: /^Start date/ }).click();
  await capture('calendar');
  await control(page, 'Close').click();

  faults.on('get_load_average', 'cut');
  faults.on('GetCpuIo', 'hang');
  await goTo(page, 'Show');
  await expect(control(page, 'Retry')).toBeVisible();
  await capture('failed-and-loading');
});

scenes('monitoring-off', async ({ page, openServer, capture }) => {
  const collector = collectorOf((await openServer()).machine);
  collector.spans = [{ from: 0, to: Date.now() / 1000 - 2 * 86_400 }];
  await goTo(page, 'More', 'Monitoring');
  await expect(control(page, 'Turn on monitoring')).toBeVisible();
  await capture('empty');
  await segment(page, '7 days').click();
  await expect(drawnCharts(page)).toHaveCount(5);
  await capture('old-readings');
});
