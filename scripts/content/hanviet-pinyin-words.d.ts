declare module 'hanviet-pinyin-words' {
  /** Returns `_` for an unknown reading. Alternatives are separated by `, ` or ` | `. */
  export function getHanviet(traditional: string, syllables: string[]): string;
}
