import { contentAssets } from '@generated/content';
import { Asset } from 'expo-asset';

/** Returns the local URI of the bundled content file `name`. */
export async function getContentUri(name: string): Promise<string> {
  const assetId = contentAssets[name];
  if (assetId === undefined) throw new Error(`no content file is named ${name}`);
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return asset.localUri ?? asset.uri;
}
