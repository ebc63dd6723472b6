import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo';
import { ROOT_DIRECTORY } from './paths';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ExportedFiles {
  bundlePath: string;
  assetPaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

/** Bundles the production entry point to Hermes bytecode in dist/, with source maps. */
export function exportRelease(platforms: readonly Platform[]): ExportedFiles[] {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.kailiao.example',
  });

  const metadataText = readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataText) as ExportMetadata;
  return platforms.map((platform) => ({
    bundlePath: path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
    assetPaths: fileMetadata[platform].assets.map((asset) =>
      path.join(OUTPUT_DIRECTORY, asset.path),
    ),
  }));
}

export const SIZE_BUDGETS_MB = { bundle: 6.5, assets: 20 };

/** Returns sizes in megabytes of 1,000,000 bytes. The content, fonts and strokes are assets. */
export function measureExportSize({ bundlePath, assetPaths }: ExportedFiles) {
  const getSizeMb = (filePath: string): number => statSync(filePath).size / 1e6;
  return {
    bundle: getSizeMb(bundlePath),
    assets: [...new Set(assetPaths)].reduce((sum, assetPath) => sum + getSizeMb(assetPath), 0),
  };
}
