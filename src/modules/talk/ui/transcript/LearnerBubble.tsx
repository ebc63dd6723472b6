import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioButton, RubyText, Text } from '@/components';
import { useSettings } from '@/lib/settings';
import { findWordRanges, type TextToken } from '@/lib/text-token';

import { Bubble } from './Bubble';
import { createHighlights } from './highlights';
import type { Answer } from '../../logic/types';

interface LearnerBubbleProps {
  tokens: TextToken[];
  mistakeRanges?: { start: number; end: number }[];
  targetWordIds: string[];
}

export function LearnerBubble({ tokens, mistakeRanges, targetWordIds }: LearnerBubbleProps) {
  const isPinyinShown = useSettings((settings) => settings.isPinyinShown);
  return (
    <Bubble variant="learner" testID="learner-bubble">
      <RubyText
        tokens={tokens}
        isPinyinShown={isPinyinShown}
        color="onFill"
        pinyinColor="onFill"
        highlights={[
          ...createHighlights(mistakeRanges, 'black', 'onFillWarning'),
          ...createHighlights(findWordRanges(tokens, targetWordIds), 'onFill'),
        ]}
      />
    </Bubble>
  );
}

/** Shows the correct form of a mistake, or the Chinese for an answer in another language. */
export function CorrectionBubble({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  const isPinyinShown = useSettings((settings) => settings.isPinyinShown);
  const { correction, audioUrl, isMandarin } = answer;
  if (!correction) return null;
  const explanation = correction.explanation || (isMandarin ? '' : t('talk.sayItInChinese'));

  return (
    <Bubble variant="correction" testID="correction-bubble">
      <View style={styles.text}>
        <RubyText
          tokens={correction.tokens}
          size={18}
          isPinyinShown={isPinyinShown}
          highlights={isMandarin ? createHighlights(correction.changedRanges, 'primary') : []}
        />
        {explanation !== '' && (
          <Text variant="secondary" color="warning">
            {explanation}
          </Text>
        )}
      </View>
      {audioUrl && <AudioButton source={{ uri: audioUrl }} variant="warning" />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, gap: 2 },
});
