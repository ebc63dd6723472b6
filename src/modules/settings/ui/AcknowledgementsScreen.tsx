import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, RowGroup, Screen, ScreenHeader, Sheet, Text } from '@/components';
import { useStrokeLicense } from '@/data/strokes';
import { spacing } from '@/lib/theme';

import { TopicCard } from './TopicCard';
import { CREDIT_GROUPS, CREDITS } from '../data/credits';

const STROKE_LICENSE_NAME = 'Arphic Public License';

function StrokeLicenseRow() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const licenseText = useStrokeLicense();
  return (
    <>
      <ListRow
        label={STROKE_LICENSE_NAME}
        description={t('legal.acknowledgements.readLicense')}
        onPress={() => setIsSheetVisible(true)}
        testID="stroke-license"
      />
      <Sheet
        isVisible={isSheetVisible}
        title={STROKE_LICENSE_NAME}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="secondary" color="textSecondary" tabIndex={0}>
          {licenseText}
        </Text>
      </Sheet>
    </>
  );
}

export function AcknowledgementsScreen() {
  const { t } = useTranslation();
  const { mutate: openLink } = useMutation({ mutationFn: (url: string) => openURL(url) });
  return (
    <Screen
      testID="acknowledgements-screen"
      header={<ScreenHeader title={t('legal.acknowledgements.title')} />}
    >
      <TopicCard
        icon="edit-3"
        accent="warning"
        title={t('legal.acknowledgements.content.title')}
        body={t('legal.acknowledgements.content.body')}
      />
      {CREDIT_GROUPS.map((group) => (
        <RowGroup key={group} title={t(`legal.acknowledgements.${group}.title`)}>
          <Text variant="secondary" color="textSecondary" style={styles.introduction}>
            {t(`legal.acknowledgements.${group}.body`)}
          </Text>
          {CREDITS[group].map(({ name, attribution, url }) => (
            <ListRow
              key={name}
              label={name}
              description={attribution}
              onPress={() => openLink(url)}
            />
          ))}
          {group === 'strokes' && <StrokeLicenseRow />}
        </RowGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.lg } });
