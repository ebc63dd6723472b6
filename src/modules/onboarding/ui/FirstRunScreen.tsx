import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Hero,
  LanguageChoices,
  LanguageRow,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import { useMeaningLanguage } from '@/lib/i18n';
import { updateSettings } from '@/lib/settings';
import { createStyles, radii, spacing } from '@/lib/theme';

const APP_NAME = 'Kailiao';
const APP_GLYPH = '聊';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const meaningLanguage = useMeaningLanguage();

  return (
    <Screen
      testID="first-run-screen"
      hero={
        <Hero isFullBleed watermark={APP_GLYPH} watermarkSize={250} style={styles.hero}>
          <View aria-hidden style={styles.logo}>
            <Text size={34} weight={700} color="primaryFill" allowFontScaling={false}>
              {APP_GLYPH}
            </Text>
          </View>
          <View>
            <Text variant="display" color="onFill" role="heading">
              {APP_NAME}
            </Text>
            <Text color="onFill">{t('onboarding.tagline')}</Text>
          </View>
        </Hero>
      }
      footer={
        <Button
          label={t('onboarding.start')}
          onPress={() => updateSettings({ meaningLanguage, hasCompletedFirstRun: true })}
          testID="complete-first-run"
        />
      }
    >
      <RowGroup>
        <LanguageRow purpose="interface" />
      </RowGroup>
      <SectionTitle title={t('onboarding.meaningLanguage')} />
      <LanguageChoices
        purpose="meaning"
        selectedLanguage={meaningLanguage}
        onSelect={(language) => updateSettings({ meaningLanguage: language })}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  logo: {
    width: 64,
    height: 64,
    marginTop: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onFill,
  },
}));
