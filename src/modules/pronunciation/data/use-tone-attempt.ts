import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from '@/data/account';
import { createClipForm, getResponseData, type Schemas } from '@/lib/api';
import { triggerHaptic } from '@/lib/haptics';
import type { RecordedClip } from '@/lib/services';

import type { SpokenSyllable } from '../logic/spoken-syllables';
import { getWordVerdict, judgeSyllables, type JudgedSyllable } from '../logic/verdicts';

export type ToneAttempt =
  | { status: 'idle' | 'pending' | Exclude<Schemas['ToneOutcome'], 'assessed'> }
  | { status: 'failed'; error: Error }
  | { status: 'assessed'; syllables: JudgedSyllable[] };

interface ToneAttemptControl {
  attempt: ToneAttempt;
  /** The latest recording, which stays on the device until the next one or unmount. */
  clipUri: string | undefined;
  submitClip: (clip: RecordedClip) => void;
}

export function useToneAttempt(syllables: readonly SpokenSyllable[]): ToneAttemptControl {
  const api = useApi();
  const clipRef = useRef<RecordedClip | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      clipRef.current?.release();
      clipRef.current = null;
    };
  }, []);

  const assessment = useMutation({
    meta: { showsOwnError: true },
    async mutationFn(clip: RecordedClip): Promise<ToneAttempt> {
      const fields = { syllableCount: syllables.length };
      const { outcome, syllables: measurements } = await getResponseData(
        api.POST('/tone-assessments', {
          body: { ...fields, clip: '' },
          bodySerializer: () => createClipForm(fields, clip.file),
        }),
      );
      if (outcome !== 'assessed') return { status: outcome };
      return { status: outcome, syllables: judgeSyllables(syllables, measurements) };
    },
  });

  function giveHapticFeedback(attempt: ToneAttempt): void {
    const verdict = attempt.status === 'assessed' ? getWordVerdict(attempt.syllables) : 'unsure';
    if (verdict !== 'unsure') triggerHaptic(verdict === 'correct' ? 'success' : 'error');
  }

  function submitClip(clip: RecordedClip): void {
    // The recorder can finish after the learner has left the word.
    if (!isMountedRef.current) return clip.release();
    clipRef.current?.release();
    clipRef.current = clip;
    assessment.mutate(clip, { onSuccess: giveHapticFeedback });
  }

  function getAttempt(): ToneAttempt {
    if (assessment.isError) return { status: 'failed', error: assessment.error };
    return assessment.isSuccess ? assessment.data : { status: assessment.status };
  }

  return { attempt: getAttempt(), clipUri: assessment.variables?.uri, submitClip };
}
