import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { openMeaning } from '@/lib/navigation';
import { groupForLineBreaks, type TextToken } from '@/lib/text-token';
import { useColors, type ColorName } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Emphasis on the characters from index `start` up to, but not including, `end`. There is no
 * underline, because a line below 二 reads as 三.
 */
export interface TextHighlight {
  start: number;
  end: number;
  color: ColorName;
  background?: ColorName;
}

interface RubyTextProps {
  tokens: readonly TextToken[];
  highlights?: readonly TextHighlight[];
  isPinyinShown?: boolean;
  /** False where a tap has another meaning, such as inside a card that flips. */
  opensMeanings?: boolean;
  size?: number;
  color?: ColorName;
  pinyinColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A Chinese sentence with pinyin above each word. A word opens its meaning. */
export function RubyText({
  tokens,
  highlights = [],
  isPinyinShown = true,
  opensMeanings = true,
  size = 21,
  color = 'text',
  pinyinColor = 'textSecondary',
  style,
  testID,
}: RubyTextProps) {
  const colors = useColors();

  function renderCharacter(character: string, index: number) {
    const highlight = highlights.find(({ start, end }) => index >= start && index < end);
    const fill = highlight?.background && [
      styles.filled,
      { backgroundColor: colors[highlight.background] },
    ];
    return (
      <View key={index} style={fill}>
        <Text size={size} weight={highlight ? 700 : 400} color={highlight?.color ?? color}>
          {character}
        </Text>
      </View>
    );
  }

  function renderToken(token: TextToken & { startIndex: number }) {
    const isPressable = opensMeanings && token.pinyin !== '';
    const Container = isPressable ? Touchable : View;
    return (
      <Container
        key={token.startIndex}
        {...(isPressable && { 'aria-label': token.text, onPress: () => openMeaning(token) })}
        style={[styles.token, isPinyinShown && token.pinyin !== '' && styles.spacedToken]}
      >
        {isPinyinShown && token.pinyin !== '' && (
          <Text variant="caption" color={pinyinColor} testID="pinyin">
            {token.pinyin}
          </Text>
        )}
        <View style={styles.characters}>
          {[...token.text].map((character, offset) =>
            renderCharacter(character, token.startIndex + offset),
          )}
        </View>
      </Container>
    );
  }

  return (
    <View testID={testID} style={[styles.sentence, style]}>
      {groupForLineBreaks(tokens).map((group, index) => (
        <View key={index} style={styles.group}>
          {group.map(renderToken)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: 4 },
  group: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  token: { alignItems: 'center', flexShrink: 1 },
  spacedToken: { paddingHorizontal: 2 },
  characters: { flexDirection: 'row', flexWrap: 'wrap' },
  filled: { paddingHorizontal: 3, borderRadius: 5 },
});
