/** Resolves once the page has drawn what the last change asked for. */
const drawn = (page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

export async function resize(page, size) {
  await page.setViewportSize(size);
  await page.waitForFunction((width) => innerWidth === width, size.width);
  await drawn(page);
}

export async function switchScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((dark) => {
    const ground = getComputedStyle(document.documentElement).getPropertyValue('--ground');
    return parseInt(ground.slice(1, 3), 16) < 128 === dark;
  }, colorScheme === 'dark');
  await drawn(page);
}
