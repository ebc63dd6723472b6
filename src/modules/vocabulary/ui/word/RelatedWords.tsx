import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup, SectionTitle, SegmentedControl } from '@/components';
import { useDictionary, type Word } from '@/data/dictionary';
import { extractUniqueCharacters } from '@/lib/han-characters';

import { findWordsWithCharacter } from '../../logic/word-lookup';
import { LevelBadge } from '../LevelBadge';
import { WordRow } from '../WordRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 12;

interface WordSectionProps {
  title: string;
  words: readonly Word[];
  /** A control between the title and the rows. */
  children?: ReactNode;
  testID?: string;
}

/** A titled card of words that grows on request. It is hidden when there are none. */
export function WordSection({ title, words, children, testID }: WordSectionProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (words.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {children}
      <RowGroup testID={testID}>
        {words.slice(0, rowCount).map((word) => (
          <WordRow key={word.id} word={word} accessory={<LevelBadge word={word} />} />
        ))}
        {words.length > rowCount && (
          <Button
            variant="plain"
            icon="chevron-down"
            isCompact
            label={t('vocabulary.word.showMore', { wordCount: words.length - rowCount })}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            testID="show-more-words"
          />
        )}
      </RowGroup>
    </>
  );
}

/** The other words that contain each of the word's characters. */
export function SharedCharacterWords({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { words } = useDictionary();
  const [selectedCharacter, setSelectedCharacter] = useState<string>();
  const groups = extractUniqueCharacters(word.simplified)
    .map((character) => ({ character, words: findWordsWithCharacter(words, character, word.id) }))
    .filter((group) => group.words.length > 0);
  const group = groups.find(({ character }) => character === selectedCharacter) ?? groups[0];
  if (!group) return null;

  return (
    <WordSection
      title={t('vocabulary.word.wordsWith', { character: group.character })}
      words={group.words}
      testID="shared-character-words"
    >
      {groups.length > 1 && (
        <SegmentedControl
          segments={groups.map(({ character }) => ({ value: character, label: character }))}
          selectedValue={group.character}
          onChange={setSelectedCharacter}
          labelSize={18}
        />
      )}
    </WordSection>
  );
}
