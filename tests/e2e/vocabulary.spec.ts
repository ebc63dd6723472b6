import { SERVER_URL } from '../browser/environment';
import { expect, test } from '../browser/fixtures';

const THAI_PATTERN = /[\u0e00-\u0e7f]/;
const LAST_ADVANCED_ROW_ID = 'word-row-zuo4zhu3';

test('acceptance 2: a guest opens HSK 7–9 and sees meanings in the chosen language', async ({
  app,
}) => {
  await app.open('/', { settings: { meaningLanguage: 'th' } });
  await app.tap('tab-lists');
  await app.tap('segment-hsk3');

  await app.tap('list-hsk3-7-9');

  const rows = app.page.getByTestId(/^word-row-/);
  await expect(app.get('word-count')).toHaveText('5,600 words');
  await expect(rows.first()).toContainText(THAI_PATTERN);
  await expect(async () => {
    await app.get('word-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(app.get(LAST_ADVANCED_ROW_ID)).toBeInViewport({ timeout: 2000 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(100);
});

test('a list covered by another screen does not render all its rows', async ({ app }) => {
  await app.open('/lists/hsk3-7-9');
  await app.tap('word-row-ai1qiu2');
  await expect(app.get('word-screen')).toBeVisible();

  await app.tap('add-word');

  await expect(app.get('remove-word')).toBeVisible();
  expect(await app.page.getByTestId(/^word-row-/).count()).toBeLessThan(100);
});

test('acceptance 4: offline, audio that was played once plays and the strokes animate', async ({
  app,
}) => {
  await app.open('/words/dian4nao3');
  await app.tap('play-audio');
  await expect.poll(() => app.getPlayedAudio()).toHaveLength(1);

  await app.updateDevSettings({ isOffline: true });
  await app.page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await app.page.reload();
  await app.tap('play-audio');
  await expect.poll(() => app.getPlayedAudio()).toHaveLength(1);
  expect((await app.getPlayedAudio())[0].durationSeconds).toBeGreaterThan(0.3);

  const readDashOffsets = await app.recordValues('animated-stroke', 'stroke-dashoffset');
  const readCounters = await app.recordValues('stroke-counter');
  await app.tap('replay-strokes');
  await expect.poll(readCounters).toContain('脑 · 10 of 10');
  // Without animation, each of the 15 strokes would have one offset, and then 0.
  expect((await readDashOffsets()).length).toBeGreaterThan(16);

  const readToasts = await app.recordValues('toast');
  await app.tap('play-example-audio');
  await expect
    .poll(readToasts)
    .toContainEqual(expect.stringContaining('Audio unavailable offline'));
});

test('search, meanings and strokes work with the server stopped', async ({ app }) => {
  await app.page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await app.open('/', { settings: { meaningLanguage: 'vi' } });
  await app.tap('open-search');

  await app.get('search-input').fill('truong hoc');
  await app.tap('word-row-xue2xiao4');

  await expect(app.get('word-pinyin')).toHaveText('xuéxiào');
  await expect(app.get('han-viet')).toContainText('học hiệu');
  const readCounters = await app.recordValues('stroke-counter');
  await app.tap('replay-strokes');
  await expect.poll(readCounters).toContainEqual(expect.stringContaining('of 8'));
});

test('a stopped download keeps its files and resumes with the rest', async ({ app }) => {
  await app.open('/lists/hsk2-1');
  const requestedUrls = [];
  await app.page.route('**/media/audio/*', (route) => {
    requestedUrls.push(route.request().url());
    return requestedUrls.length <= 10 ? route.continue() : undefined;
  });
  await app.tap('open-download');
  await app.tap('start-download');
  await expect(app.get('download-progress')).toHaveText(/^10 of/);

  await app.tap('cancel-download');
  await app.tap('start-download');

  await expect.poll(() => requestedUrls.length).toBe(18);
  await expect(app.get('download-progress')).toHaveText(/^10 of/);
  expect(requestedUrls.filter((url) => url === requestedUrls[0])).toHaveLength(1);
});
