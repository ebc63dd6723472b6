import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Hero, IconButton, IconTile, Notice, Row, Text } from '@/components';
import { useRuntime } from '@/data/runtime-context';
import { getErrorMessage } from '@/lib/api';
import { closeScreen } from '@/lib/navigation';
import { useIsOnline, useServices } from '@/lib/services';
import { radii, spacing } from '@/lib/theme';

import { AppleButton } from './AppleButton';
import { ConversationPreview } from './ConversationPreview';
import { signInWithApple } from '../data/sign-in';

const BENEFITS = [
  { id: 'trial', icon: 'mic' },
  { id: 'level', icon: 'trending-up' },
  { id: 'sync', icon: 'refresh-cw' },
] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { nextPath } = useLocalSearchParams<{ nextPath?: string }>();
  const { publicApi, session } = useRuntime();
  const { authBrowser } = useServices();
  const isOnline = useIsOnline();

  const signIn = useMutation({
    async mutationFn() {
      const tokens = await signInWithApple(publicApi, authBrowser);
      if (tokens) await session.start(tokens);
      return tokens !== null;
    },
    meta: { showsOwnError: true },
  });

  function continueAfterSignIn(isSignedIn: boolean): void {
    if (!isSignedIn) return;
    closeScreen();
    // A deep link can set `nextPath`, so only paths inside the app are followed.
    if (nextPath && /^\/[a-z]/.test(nextPath)) router.navigate(nextPath);
  }

  return (
    <Hero isFullBleed watermark="说" watermarkSize={330} style={styles.screen}>
      <IconButton
        icon="x"
        variant="onFill"
        label={t('common.close')}
        onPress={closeScreen}
        testID="close-screen"
      />
      <ScrollView
        tabIndex={0}
        testID="sign-in-screen"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <ConversationPreview />
        <Card style={styles.card}>
          <Text variant="heading" role="heading">
            {t('auth.title')}
          </Text>
          {BENEFITS.map(({ id, icon }) => (
            <Row key={id}>
              <IconTile icon={icon} size={34} />
              <Text style={styles.benefit}>{t(`auth.benefits.${id}`)}</Text>
            </Row>
          ))}
          {!isOnline && <Notice icon="wifi-off" accent="neutral" message={t('auth.offline')} />}
          {isOnline && signIn.isError && (
            <Notice icon="alert-circle" accent="danger" message={getErrorMessage(signIn.error)} />
          )}
          <AppleButton
            onPress={() => signIn.mutate(undefined, { onSuccess: continueAfterSignIn })}
            isLoading={signIn.isPending}
            isDisabled={!isOnline}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('auth.progressNote')}
          </Text>
        </Card>
      </ScrollView>
    </Hero>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, borderRadius: 0, paddingHorizontal: spacing.lg, paddingBottom: 0, gap: 0 },
  content: { flexGrow: 1 },
  card: { padding: 20, gap: 14, borderRadius: radii.hero },
  benefit: { flex: 1 },
});
