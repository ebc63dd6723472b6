import type { AppDriver } from './app-driver';
import { expect } from './fixtures';

/** A dev server synthesizes each word's audio at its first request. */
const AUDIO_TIMEOUT_MS = 90_000;

export async function startTest(app: AppDriver) {
  await app.tap('start-test');
  await expect(app.get('test-player')).toBeVisible({ timeout: AUDIO_TIMEOUT_MS });
}

/** Answers the current question and returns the selected option. */
export async function answerQuestion(app: AppDriver, { isCorrect }: { isCorrect: boolean }) {
  const promptId = await app.page.getByTestId(/^prompt-/).getAttribute('data-testid');
  const optionId = promptId.replace('prompt-', 'option-');
  const option = isCorrect
    ? app.get(optionId)
    : app.page.locator(`[data-testid^="option-"]:not([data-testid="${optionId}"])`).first();
  await option.click();
  await expect(option).toBeChecked();
  return option;
}

export async function showNextQuestion(app: AppDriver) {
  const counterText = await app.get('exercise-counter').textContent();
  await app.tap('next-question');
  await expect(app.get('exercise-counter')).not.toHaveText(counterText);
}

export async function submitTest(app: AppDriver) {
  await app.tap('open-navigator');
  await app.tap('finish-test');
  await app.tap('submit-test');
  await expect(app.get('test-result')).toBeVisible();
}
