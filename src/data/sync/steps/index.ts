import type { SyncStep } from '../types';
import { cardStep } from './card-step';
import { lessonStep } from './lesson-step';
import { logStep } from './log-step';
import { testAttemptStep } from './test-attempt-step';

/** Every kind of progress, in the order of one sync. Steps import nothing from React Native. */
export const SYNC_STEPS: readonly SyncStep[] = [cardStep, logStep, lessonStep, testAttemptStep];

export const SYNCED_TABLES = SYNC_STEPS.flatMap((step) => step.tables);
