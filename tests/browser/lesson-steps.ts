import type { AppDriver } from './app-driver';
import { expect } from './fixtures';
import { getCorrectPresses } from '../support/lesson-answers';

async function listTestIds(app: AppDriver): Promise<string[]> {
  const stepContent = app.page.getByTestId(/^(prompt-|teach-|match-|lesson-summary)/);
  await expect(stepContent.first()).toBeVisible();
  return app.page
    .locator('[data-testid]')
    .filter({ visible: true })
    .evaluateAll((elements) => elements.map((element) => element.dataset.testid));
}

export async function pressEnabled(app: AppDriver, testId: string) {
  await app.get(testId).and(app.page.locator(':not([aria-disabled="true"])')).first().click();
}

export async function listCorrectPresses(app: AppDriver) {
  return getCorrectPresses(await listTestIds(app));
}

export async function answerStep(app: AppDriver) {
  for (const testId of await listCorrectPresses(app)) await pressEnabled(app, testId);
}

/** Chooses a wrong option of the question on screen. */
export async function missQuestion(app: AppDriver) {
  const [correctId] = await listCorrectPresses(app);
  const testIds = await listTestIds(app);
  await app.tap(testIds.find((id) => id.startsWith('option-') && id !== correctId));
}

/** Answers correctly until the element `testId` is on screen. */
export async function playUntil(app: AppDriver, testId: string) {
  while (!(await listTestIds(app)).includes(testId)) {
    await answerStep(app);
    await app.tap('continue');
  }
}
