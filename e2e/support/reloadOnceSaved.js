/** Reloads once the stored settings hold `text`: a setting shows before it is saved. */
async function reloadOnceSaved(page, text) {
  await page.waitForFunction(
    (wanted) =>
      Object.keys(localStorage).some(
        (key) => key.endsWith('/settings') && localStorage[key].includes(wanted),
      ),
    text,
  );
  await page.reload();
}

module.exports = { reloadOnceSaved };
