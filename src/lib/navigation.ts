import { router } from 'expo-router';

import type { TextToken } from './text-token';

export type PaywallReason = 'trial-used' | 'minutes-used' | 'lesson' | 'practice-test' | 'upgrade';

/** Closes the current screen. A screen opened by a deep link has no history and goes to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens Sign in, which then closes itself, or is replaced by `nextPath` after success. */
export function openSignIn(nextPath?: string): void {
  router.push({ pathname: '/sign-in', params: nextPath ? { nextPath } : {} });
}

export function openPaywall(reason: PaywallReason): void {
  router.push({ pathname: '/paywall', params: { reason } });
}

export function openWord(wordId: string): void {
  router.push({ pathname: '/words/[wordId]', params: { wordId } });
}

/** Opens the sheet that explains a word of a sentence. */
export function openMeaning({ text, pinyin, wordId }: TextToken): void {
  router.push({ pathname: '/meaning', params: { text, pinyin, ...(wordId && { wordId }) } });
}

export function openList(listId: string): void {
  router.push({ pathname: '/lists/[listId]', params: { listId } });
}
