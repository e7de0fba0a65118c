const { centreOf, dragByTouch } = require('./support/phone');
const { button, startFrom } = require('./support/plans');
const { expect, test } = require('./support/test');

test('the preview follows the effort slider, taps, and fast-forwards to the end', async ({ page }) => {
  await page.clock.install();
  await startFrom(page, 'eightHundreds');
  await button(page, 'Preview on watch').tap();
  await button(page, 'Skip this step').tap();
  await page.clock.runFor(6000);
  await expect(page.getByTestId('watch')).toContainText('On target');

  const slider = page.getByRole('slider', { name: 'Effort' });
  const middle = await centreOf(slider);
  await dragByTouch(page, middle, { ...middle, x: 30 });
  await expect(slider).toHaveAttribute('aria-valuenow', '-10');
  await page.clock.runFor(6000);
  await expect(page.getByTestId('watch')).toContainText('Too slow');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '-9');
  await slider.press('End');
  await page.clock.runFor(6000);
  await expect(page.getByTestId('watch')).toContainText('Too fast');

  await page.getByRole('tablist', { name: 'Pages of the watch' }).getByText('Intervals').tap();
  await expect(page.getByTestId('watch')).toHaveText(/Repeat 1 of 6.*Next: Recovery, 2\smin/);
  await page.getByRole('tab', { name: '60×' }).tap();
  await page.clock.runFor(45_000);
  await expect(button(page, 'Play again')).toBeVisible();
});
