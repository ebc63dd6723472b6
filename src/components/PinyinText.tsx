import { splitPinyin, type PinyinReading } from '@/lib/pinyin';

import { Text, type TextProps } from './Text';

/** Shows a word's pinyin with each syllable in the color of its tone. */
export function PinyinText({
  word,
  size = 16,
  weight = 600,
  ...textProps
}: TextProps & { word: PinyinReading }) {
  return (
    <Text size={size} weight={weight} {...textProps}>
      {splitPinyin(word).map(({ text, tone }, index) => (
        <Text key={index} size={size} weight={weight} color={`tone${tone}`}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
