import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components';
import { gradients, radii, useColors } from '@/lib/theme';

import type { HoldToRecord } from '../data/use-hold-to-record';

const CANCEL_DISTANCE = 70;
const BUTTON_SIZE = 80;

interface MicrophoneButtonProps {
  recording: HoldToRecord;
  isDisabled?: boolean;
}

/** Hold to record, release to send, slide up to cancel. A screen reader taps to start and stop. */
export function MicrophoneButton({ recording, isDisabled = false }: MicrophoneButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isRecording, isCancelling, startRecording, sendRecording, cancelRecording } = recording;
  const pressStartYRef = useRef(0);
  const haloScale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));

  useEffect(() => {
    haloScale.set(isRecording ? withRepeat(withTiming(1.15, { duration: 600 }), -1, true) : 1);
  }, [haloScale, isRecording]);

  function isInCancelZone(event: GestureResponderEvent): boolean {
    return pressStartYRef.current - event.nativeEvent.pageY > CANCEL_DISTANCE;
  }

  function handlePressStart(event: GestureResponderEvent): void {
    pressStartYRef.current = event.nativeEvent.pageY;
    startRecording();
  }

  function handlePressEnd(shouldCancel: boolean): void {
    if (shouldCancel) cancelRecording();
    else sendRecording();
  }

  function toggleRecording(): void {
    if (isRecording) sendRecording();
    else if (!isDisabled) startRecording();
  }

  const recordingFill = isCancelling ? colors.borderStrong : colors.dangerFill;
  return (
    <View
      accessible
      role="button"
      aria-label={t(isRecording ? 'microphone.stopRecording' : 'microphone.startRecording')}
      aria-disabled={isDisabled}
      // VoiceOver reports a double tap as an accessibility tap, TalkBack as the activate action.
      onAccessibilityTap={toggleRecording}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handlePressStart}
      onResponderMove={(event) => recording.setIsCancelling(isInCancelZone(event))}
      onResponderRelease={(event) => handlePressEnd(isInCancelZone(event))}
      onResponderTerminate={() => handlePressEnd(true)}
      testID="microphone-button"
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Animated.View
        style={[
          styles.halo,
          { backgroundColor: isRecording ? recordingFill : colors.progressFill },
          haloStyle,
        ]}
      />
      <LinearGradient
        colors={isRecording ? [recordingFill, recordingFill] : gradients.hero}
        style={styles.button}
      >
        <Icon name={isCancelling ? 'x' : 'mic'} size={34} color="onFill" />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', padding: 8, pointerEvents: 'box-only', userSelect: 'none' },
  disabled: { opacity: 0.45 },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.18 },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
  },
});
