import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Grid, IconTile, ProgressBar, Row, SectionTitle, Text } from '@/components';
import { useInterfaceLanguage } from '@/lib/i18n';
import { openList } from '@/lib/navigation';

import { useListsWithProgress } from '../../data/use-lists-with-progress';
import { selectShortcuts } from '../../logic/list-shortcuts';
import { getListAccent } from './list-accent';

/** Home's links to the level and the topic that the learner is working on. */
export function ListShortcuts() {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const shortcuts = selectShortcuts(useListsWithProgress());
  return (
    <>
      <SectionTitle
        title={t('vocabulary.lists.shortcuts')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/lists') }}
      />
      <Grid>
        {shortcuts.map(({ list, progress }) => (
          <Card
            key={list.id}
            onPress={() => openList(list.id)}
            testID={`shortcut-${list.id}`}
            style={styles.card}
          >
            <Row gap="sm" wraps>
              <IconTile glyph={list.glyph} accent={getListAccent(list)} />
              <View style={styles.texts}>
                <Text variant="cardTitle">{list.title[language]}</Text>
                <Text variant="caption" color="textSecondary">
                  {t('vocabulary.countOfTotal', {
                    number: progress.learnedCount,
                    total: list.wordCount,
                  })}
                </Text>
              </View>
            </Row>
            <ProgressBar progress={progress.learnedShare} />
          </Card>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', padding: 14 },
  texts: { maxWidth: '100%' },
});
