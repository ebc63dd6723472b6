import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

async function getIdSuffix(app: AppDriver, prefix: string) {
  const element = app.page.locator(`[data-testid^="${prefix}"]`).filter({ visible: true });
  return (await element.getAttribute('data-testid')).slice(prefix.length);
}

/** Flips the current flashcard and grades it `again`, `hard`, `good` or `easy`. */
export async function gradeFlashcard(app: AppDriver, gradeName: string) {
  await app.tap('show-answer');
  await app.tap(`grade-${gradeName}`);
  await expect(app.get(`grade-${gradeName}`)).toBeHidden();
}

/** Selects the right option of the current question, or a wrong one. */
export async function answerQuestion(app: AppDriver, { isCorrect }) {
  const rightOption = `[data-testid="option-${await getIdSuffix(app, 'prompt-')}"]`;
  const selector = isCorrect ? rightOption : `[data-testid^="option-"]:not(${rightOption})`;
  await app.page.locator(selector).first().click();
  await expect(app.get(isCorrect ? 'feedback-correct' : 'feedback-incorrect')).toBeVisible();
}
