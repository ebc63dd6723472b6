import { readFileSync } from 'node:fs';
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
