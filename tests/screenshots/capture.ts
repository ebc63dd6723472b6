import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { LANGUAGES } from '../../src/lib/i18n/languages';
import type { AppDriver } from '../browser/app-driver';
import { test as base, expect } from '../browser/fixtures';

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_TEXT_SCALE = 1.3;
const SETTLE_DELAY_MS = 250;

const ALL_VARIANTS = [
  ...LANGUAGES.flatMap((language) => [`${language}.light`, `${language}.dark`]),
  'es.small',
  'th.small',
  'id.large-text',
  'vi.large-text',
];

/** Set `SCREENSHOT_VARIANTS=en.light,th.dark` to capture only some. */
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS;

/** The browser has no system text size, so this scales each text the way a phone would. */
function scaleText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    document.querySelector('#text-scale')?.remove();
    if (factor === 1) return;
    const rules = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')]
      .filter((element) => element.style.lineHeight && !element.closest('[aria-hidden="true"]'))
      .filter((element) => !element.closest('[data-testid^="tab-"]'))
      .map((element, index) => {
        element.dataset.textIndex = String(index);
        const fontSize = parseFloat(element.style.fontSize) * factor;
        const lineHeight = parseFloat(element.style.lineHeight) * factor;
        return `[data-text-index="${index}"] { font-size: ${fontSize}px !important; line-height: ${lineHeight}px !important }`;
      });
    const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
    document.head.appendChild(style).textContent = rules.join('\n');
  }, scale);
}

async function applyVariant(app: AppDriver, variant: string) {
  const [language, mode] = variant.split('.');
  await app.page.setViewportSize(mode === 'small' ? SMALL_VIEWPORT : STANDARD_VIEWPORT);
  const appearance = mode === 'dark' ? 'dark' : 'light';
  await app.page.emulateMedia({ colorScheme: appearance });
  // The app can miss an emulated `prefers-color-scheme` change, so `appearance` is set too.
  await app.updateSettings({ interfaceLanguage: language, meaningLanguage: language, appearance });
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  await scaleText(app.page, mode === 'large-text' ? LARGE_TEXT_SCALE : 1);
}

async function checkAccessibility(page: Page, description: string) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
  expect.soft(findings, `accessibility of ${description}`).toEqual([]);
}

/**
 * `capture(state)` writes the current screen to screenshots/ in every variant, and checks the
 * English ones with axe. Pass `{ isLoading: true }` for a state that shows a skeleton, and
 * `prepare` to restore something short-lived, such as a toast, before each image.
 */
export const test = base.extend({
  capture: async ({ app }, runTest) => {
    const devTools = await app.page.context().newCDPSession(app.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

    await runTest(async (state: string, { isLoading = false, prepare = async () => {} } = {}) => {
      for (const variant of VARIANTS) {
        await applyVariant(app, variant);
        if (!isLoading) await expect(app.get('skeleton')).toHaveCount(0);
        await expect(app.get('crash-screen')).toHaveCount(0);
        await prepare();
        await app.page.screenshot({
          path: `screenshots/${state}.${variant}.png`,
          animations: 'disabled',
        });
        if (variant.startsWith('en.')) await checkAccessibility(app.page, `${state}.${variant}`);
      }
      await applyVariant(app, 'en.light');
    });
  },
});

export { expect };
