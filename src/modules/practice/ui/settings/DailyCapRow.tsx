import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, IconButton, ListRow, Row, Sheet, Text } from '@/components';
import { useFormatters } from '@/lib/i18n';
import { updateSettings, useSettings } from '@/lib/settings';

const MINIMUM_CAP = 5;
const MAXIMUM_CAP = 50;
const PRESET_CAPS = [MINIMUM_CAP, 10, 20, 30, MAXIMUM_CAP];

interface DailyCapSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DailyCapSheet({ isVisible, onClose }: DailyCapSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const cap = useSettings((settings) => settings.dailyNewWordCap);
  const setCap = (dailyNewWordCap: number): void => updateSettings({ dailyNewWordCap });

  return (
    <Sheet isVisible={isVisible} title={t('practice.cap.title')} onClose={onClose}>
      <Text color="textSecondary">{t('practice.cap.explanation')}</Text>
      <Row gap="xl" justify="center">
        <IconButton
          icon="minus"
          variant="subtle"
          size={52}
          label={t('practice.cap.decrease')}
          isDisabled={cap <= MINIMUM_CAP}
          onPress={() => setCap(cap - 1)}
          testID="decrease-cap"
        />
        <Text
          variant="display"
          size={48}
          align="center"
          aria-live="polite"
          style={{ minWidth: 80 }}
          testID="daily-cap-value"
        >
          {formatNumber(cap)}
        </Text>
        <IconButton
          icon="plus"
          variant="subtle"
          size={52}
          label={t('practice.cap.increase')}
          isDisabled={cap >= MAXIMUM_CAP}
          onPress={() => setCap(cap + 1)}
          testID="increase-cap"
        />
      </Row>
      <Row gap="sm" justify="center" wraps role="radiogroup">
        {PRESET_CAPS.map((presetCap) => (
          <Chip
            key={presetCap}
            label={formatNumber(presetCap)}
            isSelected={presetCap === cap}
            onPress={() => setCap(presetCap)}
            testID={`daily-cap-${presetCap}`}
          />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={onClose} testID="confirm-cap" />
    </Sheet>
  );
}

export function DailyCapRow() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const cap = useSettings((settings) => settings.dailyNewWordCap);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="target"
        label={t('practice.cap.title')}
        value={formatNumber(cap)}
        onPress={() => setIsSheetVisible(true)}
        testID="daily-cap"
      />
      <DailyCapSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
