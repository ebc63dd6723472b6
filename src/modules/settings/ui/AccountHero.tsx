import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Hero, Icon, Row, Text } from '@/components';
import { useProfile, useUserId } from '@/data/account';
import { openSignIn } from '@/lib/navigation';
import { createStyles, radii } from '@/lib/theme';

export function AccountHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isGuest = useUserId() === null;
  const email = useProfile().data?.email;

  return (
    <Hero watermark="我" watermarkSize={130}>
      <Row>
        <View style={styles.avatar}>
          <Icon name="user" size={26} color="onFill" />
        </View>
        <View style={styles.labels}>
          <Text variant="section" color="onFill">
            {t(isGuest ? 'settings.account.guestTitle' : 'settings.account.title')}
          </Text>
          <Text variant="secondary" color="onFill" testID="account-detail">
            {isGuest ? t('settings.account.guestMessage') : email || t('settings.account.apple')}
          </Text>
        </View>
      </Row>
      {isGuest && (
        <Button
          variant="inverse"
          isCompact
          label={t('common.signIn')}
          onPress={() => openSignIn()}
          testID="settings-sign-in"
        />
      )}
    </Hero>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fillOverlay,
  },
  labels: { flex: 1 },
}));
