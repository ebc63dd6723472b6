import { expect, test } from '../browser/fixtures';

test('the server measures a spoken word, and the app judges it', async ({ app }) => {
  await app.open('/tones?wordId=shu1', { account: {}, devSettings: { clipText: '书' } });

  await expect.poll(() => app.getPlayedAudio()).toHaveLength(1);
  await app.holdMicrophone();
  await expect(app.get('tone-correct')).toContainText('shū · flat');

  await app.updateDevSettings({ clipText: '熟' });
  await app.holdMicrophone();
  await expect(app.get('tone-incorrect')).toContainText('shū · went up');
  await expect(app.get('tones-notice-tip')).toContainText('Start shū high');

  await app.tap('play-my-voice');
  await expect.poll(() => app.getPlayedAudio()).toHaveLength(2);
});
