import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Grid, IconTile, Notice, SectionTitle, Text } from '@/components';
import { catalog } from '@/data/dictionary';
import { spacing } from '@/lib/theme';

import { useScenario } from '../../data/use-scenario';

const COLLAPSED_SCENARIO_COUNT = 4;

interface ScenarioCardProps {
  scenarioId: string;
  isSelected: boolean;
  onPress: () => void;
}

function ScenarioCard({ scenarioId, isSelected, onPress }: ScenarioCardProps) {
  const { title, icon, accent } = useScenario(scenarioId);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      testID={`scenario-${scenarioId}`}
      style={styles.card}
    >
      <IconTile
        icon={isSelected ? 'check' : icon}
        accent={isSelected ? 'primary' : accent}
        size={36}
      />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
    </Card>
  );
}

interface ScenarioPickerProps {
  selectedId: string;
  onSelect: (scenarioId: string) => void;
}

export function ScenarioPicker({ selectedId, onSelect }: ScenarioPickerProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { goal } = useScenario(selectedId);

  const allIds = catalog.scenarios.map(({ id }) => id);
  const firstIds = allIds.slice(0, COLLAPSED_SCENARIO_COUNT);
  const collapsedIds = firstIds.includes(selectedId)
    ? firstIds
    : [...firstIds.slice(0, -1), selectedId];

  return (
    <>
      <SectionTitle
        title={t('talk.pickTopic')}
        action={{
          label: t(isExpanded ? 'talk.showFewer' : 'common.seeAll'),
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      <Grid role="radiogroup">
        {(isExpanded ? allIds : collapsedIds).map((id) => (
          <ScenarioCard
            key={id}
            scenarioId={id}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Grid>
      <Notice icon="target" accent="primary" message={goal} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  // On a narrow screen the title moves below its icon, instead of breaking inside a word.
  title: { flexGrow: 1, flexBasis: 90 },
});
