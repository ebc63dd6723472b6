import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorView,
  Hero,
  Screen,
  ScreenHeader,
  Skeleton,
  StateView,
  Text,
} from '@/components';
import { useOpenTalkLobby, useUserId } from '@/data/account';
import { useFormatters } from '@/lib/i18n';
import { closeScreen } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

import { useTalkHistory } from '../../data/queries';
import { LevelChart } from '../LevelChart';
import { SignInRequired } from '../SignInRequired';
import { HistoryRow } from './HistoryRow';

function LevelHistory({ levels }: { levels: number[] }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const [firstLevel] = levels;
  const lastLevel = levels.at(-1);
  if (firstLevel === undefined || lastLevel === undefined) return null;
  return (
    <Hero>
      <View>
        <Text variant="overline" color="onFill">
          {t('talk.history.levelOverTime')}
        </Text>
        <Text variant="display" size={32} color="onFill">
          {`${formatLevel(firstLevel)} → ${formatLevel(lastLevel)}`}
        </Text>
      </View>
      <LevelChart levels={levels} height={84} />
    </Hero>
  );
}

function HistoryContent() {
  const { t } = useTranslation();
  const openTalkLobby = useOpenTalkLobby();
  const history = useTalkHistory();
  const talks = history.data?.pages.flatMap((page) => page.talks);

  function returnToLobby(): void {
    closeScreen();
    openTalkLobby();
  }

  if (!talks && history.error) {
    return <ErrorView error={history.error} onRetry={() => void history.refetch()} />;
  }
  if (!talks) return <Skeleton heights={[170, 70, 70, 70]} />;
  if (talks.length === 0) {
    return (
      <StateView
        icon="message-circle"
        title={t('talk.history.emptyTitle')}
        message={t('talk.history.emptyMessage')}
        action={{ label: t('talk.history.startTalk'), icon: 'mic', onPress: returnToLobby }}
      />
    );
  }

  const assessedTalks = talks.filter((talk) => talk.levelEnd !== null).reverse();
  const levels = [assessedTalks[0]?.levelStart, ...assessedTalks.map((talk) => talk.levelEnd)];
  const loadMore = (): void => void history.fetchNextPage({ cancelRefetch: false });

  return (
    <View style={styles.list}>
      <FlashList
        data={talks}
        keyExtractor={(talk) => talk.id}
        renderItem={({ item }) => <HistoryRow talk={item} />}
        ListHeaderComponent={
          <LevelHistory levels={levels.filter((level) => typeof level === 'number')} />
        }
        ListFooterComponent={
          history.hasNextPage ? (
            <Button
              variant="plain"
              label={t('talk.history.loadMore')}
              onPress={loadMore}
              isLoading={history.isFetchingNextPage}
            />
          ) : null
        }
        onEndReached={history.hasNextPage && !history.isError ? loadMore : undefined}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  return (
    <Screen
      isScrollable={false}
      testID="talk-history-screen"
      header={<ScreenHeader title={t('talk.history.title')} />}
    >
      {isGuest ? <SignInRequired /> : <HistoryContent />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.lg },
  listContent: { padding: spacing.lg, paddingTop: spacing.xs },
});
