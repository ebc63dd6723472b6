const HAN_CHARACTER_PATTERN = /[\u3400-\u9fff]/g;

export function extractHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTER_PATTERN) ?? [];
}

export function extractUniqueCharacters(text: string): string[] {
  return [...new Set(extractHanCharacters(text))];
}
