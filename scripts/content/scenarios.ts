import { z } from 'zod';

import type { Scenario } from '@/data/dictionary/types';

import { createLocalizedColumns, getLocalizedText, identifier, type ContentSource } from './table';

const scenarioSchema = z.object({
  scenario_id: identifier,
  icon: identifier,
  ...createLocalizedColumns('title'),
  ...createLocalizedColumns('goal'),
});

export function readScenarios(source: ContentSource): Scenario[] {
  const rows = source.readTable('scenarios.tsv', scenarioSchema);
  source.reportDuplicates(rows, 'scenario_id');
  return rows.map((row) => ({
    id: row.scenario_id,
    icon: row.icon,
    title: getLocalizedText(row, 'title'),
    goal: getLocalizedText(row, 'goal'),
  }));
}
