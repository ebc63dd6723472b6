import { expect, test } from './capture';
import { SAMPLE_TONE_ASSESSMENT } from '../../dev/api/routes/pronunciation';

const [risingSyllable, flatSyllable] = SAMPLE_TONE_ASSESSMENT.syllables;
const fallingSemitones = [3, 2.9, 2.5, 1.8, 0.9, -0.2, -1.4, -2.7, -4, -5.2, -6];
const ASSESSMENTS = {
  tip: SAMPLE_TONE_ASSESSMENT,
  correct: {
    outcome: 'assessed',
    syllables: [risingSyllable, { heardTone: 4, semitones: fallingSemitones }],
  },
  unsure: {
    outcome: 'assessed',
    syllables: [risingSyllable, { ...flatSyllable, heardTone: null }],
  },
  retry: { outcome: 'no_speech', syllables: [] },
};
const CURVE_ANIMATION_MS = 900;

test('saying one word', async ({ app, capture }) => {
  await app.open('/tones?wordId=xue2xiao4', { account: {}, devSettings: { clipText: '学校' } });
  await expect(app.get('pitch-card')).toBeVisible();
  await capture('tones-say');

  for (const [name, json] of Object.entries(ASSESSMENTS)) {
    await app.page.route('**/tone-assessments', (route) => route.fulfill({ json }));
    await app.holdMicrophone();
    await expect(app.get(`tones-notice-${name}`)).toBeVisible();
    await app.page.waitForTimeout(CURVE_ANIMATION_MS);
    await capture(`tones-say-${name}`);
  }

  await capture('tones-say-recording', {
    prepare: async () => {
      await app.page.mouse.move(0, 0);
      await app.page.mouse.up();
      await app.pressMicrophone();
      await app.page.waitForTimeout(CURVE_ANIMATION_MS);
    },
  });
  await app.page.mouse.up();

  await app.updateDevSettings({ isOffline: true });
  await capture('tones-say-offline');
});

test('saying a round', async ({ app, capture }) => {
  await app.open('/tones?wordId=ke3yi3', { account: {} });
  await expect(app.get('tones-notice-sandhi')).toBeVisible();
  await capture('tones-say-sandhi');

  await app.navigate('/tones?wordId=tu2shu1guan3');
  await capture('tones-say-unsupported');
  await app.tap('start-round');
  await capture('tones-say-round');
});

test('as a guest', async ({ app, capture }) => {
  await app.open('/tones', { devSettings: { isOffline: true } });
  await expect(app.get('tones-sign-in-gate')).toBeVisible();
  await capture('tones-sign-in');
  await app.tap('listen-instead');
  await capture('tones-listen-offline');

  await app.updateDevSettings({ isOffline: false });
  for (let position = 1; position <= 10; position += 1) {
    await expect(app.get('exercise-counter')).toHaveText(`${position}/10`);
    await app.tap('tone-option-0-1');
    if (await app.get('tone-option-1-4').isVisible()) await app.tap('tone-option-1-4');
    if (position === 10) await capture('tones-listen');
    await app.tap('check-tones');
    if (position === 10) await capture('tones-listen-feedback');
    await app.tap('continue');
  }
  await expect(app.get('exercise-summary')).toBeVisible();
  await app.page.waitForTimeout(CURVE_ANIMATION_MS);
  await capture('tones-summary');
});
