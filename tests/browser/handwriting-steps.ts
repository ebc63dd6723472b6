import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { getShardName } from '../../src/data/strokes/loaders';
import { GRID_SIZE } from '../../src/data/strokes/types';
import { readContent } from '../support/read-content';

export async function readMedians(character: string) {
  const shard = JSON.parse(await readContent(getShardName(character)));
  return shard[character].map(({ median }) => median);
}

/** Drags the pointer along each of `lines`, which are in grid coordinates. */
export async function drawLines(app: AppDriver, lines) {
  const canvas = app.get('writing-canvas');
  await expect(canvas).toBeVisible();
  for (const line of lines) {
    const box = await canvas.boundingBox();
    const scale = box.width / GRID_SIZE;
    for (const [index, [x, y]] of line.entries()) {
      await app.page.mouse.move(box.x + x * scale, box.y + y * scale);
      if (index === 0) await app.page.mouse.down();
    }
    await app.page.mouse.up();
  }
}
