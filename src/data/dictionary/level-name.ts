/** Formats the level `7-9` as `7–9`. */
export function formatLevelName(level: string): string {
  return level.replace('-', '–');
}
