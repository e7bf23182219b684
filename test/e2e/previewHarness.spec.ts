import { expect, test } from './support/fixtures';

// Each test removes its problem from `pageProblems`, which would otherwise fail it.
test.beforeEach(({ device }) => device.open('empty'));

test('a console warning is reported', async ({ page, pageProblems }) => {
  await page.evaluate(() => console.warn('sample'));

  await expect.poll(() => pageProblems.shift()).toBe('console warning: sample');
});

test('an unhandled rejection is reported', async ({ page, pageProblems }) => {
  await page.evaluate(() => {
    void Promise.reject(new Error('sample'));
  });

  await expect
    .poll(() => pageProblems.shift())
    .toMatch(/^uncaught error: Error: sample/);
});

test('a request to another host is reported', async ({
  page,
  pageProblems,
}) => {
  // This run's own server, under another host name.
  const url = new URL(page.url());
  url.hostname = 'localhost';

  await page.evaluate((href) => fetch(href, { mode: 'no-cors' }), url.href);

  expect(pageProblems.shift()).toBe(`request to ${url.href}`);
});
