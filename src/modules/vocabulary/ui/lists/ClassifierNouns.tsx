import { StyleSheet } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/lib/theme';

import { useNounsByClassifier } from '../../data/use-word-index';

const SHOWN_NOUN_COUNT = 4;

/** One line with the first nouns that a measure word counts. */
export function ClassifierNouns({ classifierId }: { classifierId: string }) {
  const nouns = useNounsByClassifier().get(classifierId) ?? [];
  if (nouns.length === 0) return null;
  const nounTexts = nouns.slice(0, SHOWN_NOUN_COUNT).map((noun) => noun.simplified);
  return (
    <Text color="primary" numberOfLines={1} testID="classifier-nouns" style={styles.nouns}>
      {nounTexts.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ nouns: { marginTop: spacing.xs } });
