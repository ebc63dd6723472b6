import type { SyncStep } from '../types';
import { cardStep } from './card-step';
import { logStep } from './log-step';

/** Every kind of progress, in the order of one sync. Steps import nothing from React Native. */
export const SYNC_STEPS: readonly SyncStep[] = [cardStep, logStep];
