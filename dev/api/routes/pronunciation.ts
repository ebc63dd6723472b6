import type { Schemas } from '@/lib/api/client';

import type { Handlers } from '../handlers';

/** A rising syllable and a flat one. */
export const SAMPLE_TONE_ASSESSMENT: Schemas['ToneAssessment'] = {
  outcome: 'assessed',
  syllables: [
    { heardTone: 2, semitones: [-3.1, -3.3, -3.3, -3.1, -2.7, -2.1, -1.4, -0.6, 0.3, 1.2, 1.9] },
    { heardTone: 1, semitones: [1.7, 1.7, 1.6, 1.5, 1.5, 1.4, 1.3, 1.2, 1.1, 1, 0.9] },
  ],
};

export const pronunciationHandlers: Handlers = {
  'POST /tone-assessments': () => SAMPLE_TONE_ASSESSMENT,
};
