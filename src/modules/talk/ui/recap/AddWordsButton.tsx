import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Row, RowGroup, Sheet, Text } from '@/components';
import { useAddWords, useCards } from '@/data/cards';
import { getWords, useDictionary, type Word } from '@/data/dictionary';
import { closeScreen } from '@/lib/navigation';
import { WordRow } from '@/modules/vocabulary';

function WordChoiceSheet({ words, onClose }: { words: Word[]; onClose: () => void }) {
  const { t } = useTranslation();
  const addWords = useAddWords();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const chosenIds = words.map(({ id }) => id).filter((id) => !excludedIds.includes(id));

  function toggleWord(wordId: string): void {
    const isExcluded = excludedIds.includes(wordId);
    setExcludedIds(
      isExcluded ? excludedIds.filter((id) => id !== wordId) : [...excludedIds, wordId],
    );
  }

  return (
    <Sheet
      isVisible
      title={t('recap.chooseWords')}
      onClose={onClose}
      footer={
        <Button
          icon="plus"
          label={t('recap.addWordCount', { count: chosenIds.length })}
          onPress={() => addWords.mutate(chosenIds, { onSuccess: onClose })}
          isDisabled={chosenIds.length === 0}
          testID="add-chosen-words"
        />
      }
    >
      <Row>
        <Text variant="secondary" color="textSecondary" style={{ flex: 1 }}>
          {t('recap.chooseWordsHint')}
        </Text>
        <Chip
          label={t(excludedIds.length > 0 ? 'recap.chooseAll' : 'recap.chooseNone')}
          onPress={() => setExcludedIds(excludedIds.length > 0 ? [] : chosenIds)}
        />
      </Row>
      <RowGroup>
        {words.map((word) => (
          <WordRow
            key={word.id}
            word={word}
            isChecked={chosenIds.includes(word.id)}
            onPress={() => toggleWord(word.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Offers the recap's words that are not in study yet. Without any, it closes the recap. */
export function AddWordsButton({ wordIds }: { wordIds: string[] }) {
  const { t } = useTranslation();
  const cards = useCards();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const newWords = getWords(useDictionary(), wordIds).filter((word) => !cards.has(word.id));

  if (newWords.length === 0) {
    return <Button label={t('common.done')} onPress={closeScreen} testID="close-recap" />;
  }
  return (
    <>
      <Button
        icon="plus"
        label={t('recap.addWords')}
        onPress={() => setIsSheetVisible(true)}
        testID="add-recap-words"
      />
      {isSheetVisible && (
        <WordChoiceSheet words={newWords} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
