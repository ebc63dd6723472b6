import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useAddWords, useCard } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';
import { showToast } from '@/lib/toast';

/** Adds the word to study or removes it. Adding it again restores its schedule. */
export function StudyButton({ wordId }: { wordId: string }) {
  const { t } = useTranslation();
  const { cards } = useRuntime();
  const isInStudy = useCard(wordId) !== undefined;
  const addWords = useAddWords();
  const removeWord = useMutation({
    mutationFn: () => cards.removeWord(wordId),
    onSuccess: () => showToast(t('vocabulary.word.removed')),
  });

  return isInStudy ? (
    <Button
      variant="outline"
      icon="minus"
      label={t('vocabulary.word.remove')}
      onPress={() => removeWord.mutate()}
      testID="remove-word"
    />
  ) : (
    <Button
      icon="plus"
      label={t('vocabulary.word.add')}
      onPress={() => addWords.mutate([wordId])}
      testID="add-word"
    />
  );
}
