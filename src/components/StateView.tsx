import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/lib/api';
import { closeScreen } from '@/lib/navigation';
import { useIsOnline } from '@/lib/services';
import { accents, radii, spacing, useColors, type Accent } from '@/lib/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  accent?: Accent;
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

/** An empty, error, offline or locked state: an icon, one sentence and what to do next. */
export function StateView({
  icon,
  title,
  message,
  accent = 'primary',
  action,
  children,
  testID,
}: StateViewProps) {
  const colors = useColors();
  const { foreground, background } = accents[accent];
  const fill = { backgroundColor: colors[background] };

  return (
    <View testID={testID} style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, fill]} />
        <View style={[styles.disc, fill]}>
          <Icon name={icon} size={48} color={foreground} />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** The state of a screen whose data did not load, because of `error` or a lost connection. */
export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <StateView
      icon={isOnline ? 'alert-triangle' : 'wifi-off'}
      accent={isOnline ? 'warning' : 'neutral'}
      title={t(isOnline ? 'common.errorTitle' : 'common.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('common.offlineMessage')}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry, testID: 'retry' }}
      testID="error-view"
    />
  );
}

/** The state of a link to something that does not exist, such as an unknown word. */
export function NotFoundView() {
  const { t } = useTranslation();
  return (
    <StateView
      icon="compass"
      accent="neutral"
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
      action={{ label: t('common.goBack'), onPress: closeScreen }}
      testID="not-found-view"
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  illustration: { padding: spacing.lg, marginBottom: spacing.sm },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.5 },
  disc: { padding: 36, borderRadius: radii.pill },
  action: { marginTop: spacing.md, minWidth: 200 },
});
