import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useCards } from '@/data/cards';
import { createDictionaryQuery } from '@/data/dictionary';
import { useMeaningLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services';

import { formatAnkiCsv } from '../logic/anki-csv';

export function ExportRow() {
  const { t } = useTranslation();
  const { readContent, shareCsvFile } = useServices();
  const queryClient = useQueryClient();
  const language = useMeaningLanguage();
  const cards = useCards();

  const { mutate: exportWords, isPending } = useMutation({
    async mutationFn() {
      const { words } = await queryClient.fetchQuery(createDictionaryQuery(readContent, language));
      const text = formatAnkiCsv(words.filter((word) => cards.has(word.id)));
      await shareCsvFile({ name: 'kailiao-words.csv', text });
    },
  });

  const count = cards.size;
  return (
    <ListRow
      icon="share"
      accent="info"
      label={t('settings.export.title')}
      description={count > 0 ? t('settings.export.detail', { count }) : t('settings.export.empty')}
      onPress={count > 0 ? () => !isPending && exportWords() : undefined}
      testID="export-words"
    />
  );
}
