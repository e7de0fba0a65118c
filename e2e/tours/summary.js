module.exports = async ({ page, look }) => {
  await page.goto('/?scenario=two-runs');
  await page.getByTestId('tab-Summary').waitFor();
  await look('page');
};
