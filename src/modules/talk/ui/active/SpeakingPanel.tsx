import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, Text, Toggle } from '@/components';
import { updateSettings, useSettings } from '@/lib/settings';
import { createStyles, radii, shadows, spacing } from '@/lib/theme';
import { InputLevelMeter, MicrophoneButton, type HoldToRecord } from '@/modules/microphone';

import { canRecord, type TalkPhase } from '../../logic/talk-phase';

interface SettingToggleProps {
  setting: 'isEnglishHelpOn' | 'isPinyinShown';
  label: string;
  testID: string;
}

function SettingToggle({ setting, label, testID }: SettingToggleProps) {
  const styles = useStyles();
  const isOn = useSettings((settings) => settings[setting]);
  return (
    <View style={styles.toggle}>
      <Toggle
        label={label}
        isOn={isOn}
        onChange={(newIsOn) => updateSettings({ [setting]: newIsOn })}
        testID={testID}
      />
      <Text variant="caption" weight={500} color="textSecondary" align="center" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

interface SpeakingPanelProps {
  phase: TalkPhase;
  recording: HoldToRecord;
  /** The row of suggestions. */
  children: ReactNode;
}

export function SpeakingPanel({ phase, recording, children }: SpeakingPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCancelling } = recording;
  const releaseHint = isCancelling ? 'microphone.releaseToCancel' : 'microphone.releaseToSend';

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
      <View style={styles.status} aria-live="polite" testID={`talk-phase-${phase}`}>
        {phase === 'recording' ? (
          <InputLevelMeter getInputLevel={recording.getInputLevel} />
        ) : (
          <Text variant="secondary" color="textSecondary" align="center">
            {t(`talk.phase.${phase}`)}
          </Text>
        )}
      </View>
      <Row gap="sm">
        <SettingToggle
          setting="isEnglishHelpOn"
          label={t('talk.englishHelp')}
          testID="toggle-english-help"
        />
        <MicrophoneButton recording={recording} isDisabled={!canRecord(phase)} />
        <SettingToggle setting="isPinyinShown" label={t('talk.pinyin')} testID="toggle-pinyin" />
      </Row>
      <Text variant="caption" weight={500} color="textSecondary" align="center">
        {t(phase === 'recording' ? releaseHint : 'microphone.holdToSpeak')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  status: { minHeight: 28, justifyContent: 'center' },
  toggle: { flex: 1, alignItems: 'center' },
}));
