import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { closeScreen } from '@/lib/navigation';
import { MINIMUM_TARGET_SIZE, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { Text } from './Text';

export function SearchButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="search"
      label={t('common.search')}
      onPress={() => router.push('/search')}
      testID="open-search"
    />
  );
}

/** The header of a tab: a large title, search and Settings. */
export function TabHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap="sm" style={styles.header}>
        <Text variant="title" role="heading" style={styles.fill}>
          {title}
        </Text>
        <SearchButton />
        <IconButton
          icon="settings"
          label={t('common.settings')}
          onPress={() => router.push('/settings')}
          testID="open-settings"
        />
      </Row>
      <OfflineBanner />
    </View>
  );
}

interface ScreenHeaderProps {
  title?: string;
  /** `back` for a pushed screen, `close` for one that interrupts. */
  exit?: 'back' | 'close';
  action?: ReactNode;
}

export function ScreenHeader({ title, exit = 'back', action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'x'}
        label={t(`common.${exit}`)}
        onPress={closeScreen}
        testID="close-screen"
      />
      <View style={styles.fill}>
        {title && (
          <Text variant="cardTitle" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface ExerciseHeaderProps {
  /** The number of the current step, from 1. */
  position: number;
  total: number;
  onClose: () => void;
  action?: ReactNode;
}

export function ExerciseHeader({ position, total, onClose, action }: ExerciseHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} testID="close-screen" />
      <View style={styles.fill}>
        <ProgressBar progress={position / Math.max(1, total)} height={8} />
      </View>
      <Text variant="secondary" color="textSecondary" testID="exercise-counter">
        {`${position}/${total}`}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  action: { minWidth: MINIMUM_TARGET_SIZE },
});
