import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Grid, IconTile, ProgressBar, Row, SectionTitle, Text } from '@/components';
import { useInterfaceLanguage } from '@/lib/i18n';
import { openList } from '@/lib/navigation';

import { getListAccent } from './list-accent';
import { useListsWithProgress } from '../../data/use-lists-with-progress';
import { selectShortcuts } from '../../logic/list-shortcuts';

/** Beyond these, both cards put their title under the glyph instead of beside it. */
const MINIMUM_INLINE_WIDTH = 370;
const MAXIMUM_INLINE_TITLE_LENGTH = 9;

/** Home's links to the level and the topic that the learner is working on. */
export function ListShortcuts() {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const shortcuts = selectShortcuts(useListsWithProgress());
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width / fontScale < MINIMUM_INLINE_WIDTH ||
    shortcuts.some(({ list }) => list.title[language].length > MAXIMUM_INLINE_TITLE_LENGTH);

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
              <View style={isStacked && styles.stackedTexts}>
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
  stackedTexts: { width: '100%' },
});
