import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { AppDriver } from '../browser/app-driver';
import { SERVER_URL } from '../browser/environment';
import { expect, test } from '../browser/fixtures';
import { endTalk, startTalk } from '../browser/talk-steps';

const SPOKEN_ANSWER = '我们三个人。';
/** Chromium plays the file from `getUserMedia` on, and a busy machine starts recording later. */
const LEADING_SILENCE_SECONDS = 3;
const HOLD_DURATION_MS = 8000;

function prependSilence(wav: Buffer, seconds: number): Buffer {
  const sizeOffset = wav.indexOf('data') + 4;
  const samplesOffset = sizeOffset + 4;
  const bytesPerSecond = wav.readUInt32LE(28);
  const silence = Buffer.alloc(bytesPerSecond * seconds);
  const padded = Buffer.concat([
    wav.subarray(0, samplesOffset),
    silence,
    wav.subarray(samplesOffset),
  ]);
  padded.writeUInt32LE(padded.length - 8, 4);
  padded.writeUInt32LE(padded.length - samplesOffset, sizeOffset);
  return padded;
}

test('a learner signs in, speaks into the microphone, hears the reply and gets a recap', async ({
  request,
  launchOptions,
  baseURL,
  viewport,
}, testInfo) => {
  const clipPath = testInfo.outputPath('answer.wav');
  const clip = await request.get(`${SERVER_URL}/dev/sample-clip`, {
    params: { text: SPOKEN_ANSWER },
  });
  mkdirSync(path.dirname(clipPath), { recursive: true });
  writeFileSync(clipPath, prependSilence(await clip.body(), LEADING_SILENCE_SECONDS));
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${clipPath}%noloop`,
    ],
  });
  const context = await browser.newContext({ baseURL, viewport, permissions: ['microphone'] });
  const app = new AppDriver(await context.newPage());

  await app.open('/', { devSettings: { clipSource: 'microphone' } });
  await app.tap('open-talk');
  await app.signIn('New learner');
  await startTalk(app);
  await expect(app.get('talk-level')).toHaveAccessibleName(/^Level \?/);
  await app.holdMicrophone(HOLD_DURATION_MS);

  await expect(app.get('learner-bubble')).toHaveText(/我们.*三.*个.*人/);
  await expect(app.get('talk-level')).toHaveAccessibleName(/^Level \d\.\d/);
  await expect.poll(async () => (await app.getPlayedAudio()).length).toBe(2);

  await endTalk(app);
  await expect(app.get('recap-phrase')).toContainText('wǒmen');
  await app.tap('play-own-recording');
  await expect.poll(async () => (await app.getPlayedAudio()).length).toBe(3);
  await browser.close();
});
