import { catalog, type WordList } from '@/data/dictionary';
import { getAccentByIndex, type Accent } from '@/lib/theme';

/** Elementary, intermediate and upper levels share a color, two levels each. */
const LEVEL_ACCENTS: Accent[] = ['primary', 'info', 'premium'];

export function getListAccent(list: WordList): Accent {
  const index = catalog.lists.filter(({ kind }) => kind === list.kind).indexOf(list);
  if (list.kind === 'measure') return 'warning';
  // The offset of each second row keeps a color from running down one column.
  if (list.kind === 'topic') return getAccentByIndex(index + 1 + Math.floor(index / 4));
  return LEVEL_ACCENTS[Math.floor(index / 2)] ?? 'neutral';
}
