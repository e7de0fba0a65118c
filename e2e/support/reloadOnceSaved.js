/** A setting shows before it is stored, and a test can reload faster than any person. */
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
