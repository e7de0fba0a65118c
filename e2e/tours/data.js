module.exports = async ({ page, look, word }) => {
  await page.goto('/');
  await page.getByRole('link', { name: word('data:title') }).tap();
  await page.getByText(word('data:lead.title')).waitFor();
  await look('policy');
  await page.getByText(word('data:point.inBrowser.body')).scrollIntoViewIfNeeded();
  await look('policy-end');
};
