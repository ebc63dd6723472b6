import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable, type TouchableProps } from '@/components';
import { useIsOnline } from '@/lib/services';
import { MINIMUM_TARGET_SIZE, spacing } from '@/lib/theme';

import type { Checkout } from '../data/use-checkout';

function TextLink({ label, ...touchableProps }: TouchableProps & { label: string }) {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PaywallLinks({ checkout, hasStore }: { checkout: Checkout; hasStore: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state } = checkout;
  const isRunning = state.status === 'running';
  const isRestoring = isRunning && state.kind === 'restore';

  return (
    <Row justify="center" style={styles.row}>
      {hasStore && (
        <TextLink
          label={t(isRestoring ? 'billing.actions.restoring' : 'billing.actions.restore')}
          onPress={() => checkout.start({ kind: 'restore' })}
          disabled={isRunning || !isOnline}
          testID="restore-purchases"
        />
      )}
      {(['terms', 'privacy'] as const).map((page) => (
        <TextLink
          key={page}
          role="link"
          label={t(`billing.${page}`)}
          onPress={() => router.push(`/settings/${page}`)}
          testID={`open-${page}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their text, which would otherwise double the footer's gaps.
  row: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
  link: {
    flexShrink: 1,
    minWidth: MINIMUM_TARGET_SIZE,
    minHeight: MINIMUM_TARGET_SIZE,
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
