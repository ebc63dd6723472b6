import catalogJson from '@generated/catalog.json';

import type { Catalog, WordList } from './types';

export const catalog = catalogJson as Catalog;

export function findList(listId: string): WordList | undefined {
  return catalog.lists.find((list) => list.id === listId);
}
