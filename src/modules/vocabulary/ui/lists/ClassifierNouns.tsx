import { Text } from '@/components';
import { useExamples } from '@/data/dictionary';
import { joinTokens } from '@/lib/text-token';

import { useNounsByClassifier } from '../../data/use-word-index';

const SHOWN_NOUN_COUNT = 4;

/** The first nouns that a measure word counts. One of time or actions has a sentence instead. */
export function ClassifierNouns({ classifierId }: { classifierId: string }) {
  const nouns = useNounsByClassifier().get(classifierId) ?? [];
  const [example] = useExamples().get(classifierId) ?? [];
  const nounTexts = nouns.slice(0, SHOWN_NOUN_COUNT).map((noun) => noun.simplified);
  return (
    <Text color="primary" testID="classifier-nouns">
      {nounTexts.join(' · ') || joinTokens(example?.tokens ?? [])}
    </Text>
  );
}
