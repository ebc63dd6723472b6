import { useQuery } from '@tanstack/react-query';

import { createContentQuery, loadContent } from '@/data/dictionary';
import { useMeaningLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services';

/** Returns a word's Sino-Vietnamese reading, when meanings are in Vietnamese and it has one. */
export function useHanVietReading(wordId: string): string | undefined {
  const { readContent } = useServices();
  const isVietnamese = useMeaningLanguage() === 'vi';
  const { data: readingsByWordId } = useQuery({
    ...createContentQuery(['han-viet'], () =>
      loadContent<Record<string, string>>(readContent, 'han-viet'),
    ),
    enabled: isVietnamese,
  });
  return isVietnamese ? readingsByWordId?.[wordId] : undefined;
}
