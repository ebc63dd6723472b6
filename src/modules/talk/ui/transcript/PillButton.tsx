import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Touchable, type IconName } from '@/components';
import { useAudio, type AudioSource } from '@/lib/audio';
import { MINIMUM_TARGET_SIZE, type Accent } from '@/lib/theme';

interface PillButtonProps {
  label: string;
  /** For a screen reader, where `label` alone is unclear. */
  accessibilityLabel?: string;
  icon?: IconName;
  accent?: Accent;
  onPress: () => void;
  testID?: string;
}

/** A badge-sized control inside a full-sized target. */
export function PillButton({
  accessibilityLabel,
  onPress,
  testID,
  ...badgeProps
}: PillButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? badgeProps.label}
      onPress={onPress}
      testID={testID}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Badge {...badgeProps} />
      </View>
    </Touchable>
  );
}

export function AudioPillButton({
  source,
  ...pillProps
}: Omit<PillButtonProps, 'onPress'> & { source: AudioSource }) {
  const { t } = useTranslation();
  const { status, togglePlayback } = useAudio(source);
  const playingProps =
    status !== 'idle' &&
    ({ icon: 'stop-circle', accessibilityLabel: t('common.stopAudio') } as const);
  return <PillButton {...pillProps} {...playingProps} onPress={togglePlayback} />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: MINIMUM_TARGET_SIZE,
    minWidth: MINIMUM_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: { alignItems: 'center' },
});
