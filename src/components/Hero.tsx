import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Text as SvgText } from 'react-native-svg';

import { fontFamilies, gradients, radii, spacing, useColors, type GradientName } from '@/lib/theme';

import { FocusedStatusBar } from './FocusedStatusBar';

interface HeroProps {
  children: ReactNode;
  /** One Chinese character, drawn large and faint behind the content. */
  watermark?: string;
  watermarkSize?: number;
  /** Moves the watermark in from the right edge, where it is otherwise cropped. */
  watermarkInset?: number;
  gradient?: GradientName;
  /** Extends the hero under the status bar, as the top of a screen. */
  isFullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Hero({
  children,
  watermark,
  watermarkSize = 190,
  watermarkInset = 0,
  gradient = 'hero',
  isFullBleed = false,
  style,
}: HeroProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fullBleedStyle = [styles.fullBleed, { paddingTop: insets.top + spacing.sm }];

  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.hero, isFullBleed && fullBleedStyle, style]}
    >
      {isFullBleed && <FocusedStatusBar style="light" />}
      {watermark && (
        <View
          aria-hidden
          style={[styles.watermark, { right: watermarkInset }, isFullBleed && { top: insets.top }]}
        >
          <Svg width={watermarkSize * (watermarkInset ? 1 : 0.88)} height={watermarkSize}>
            <SvgText
              y={watermarkSize * 0.8}
              fontSize={watermarkSize}
              fontFamily={fontFamilies.han[700]}
              fill={colors.watermark}
            >
              {watermark}
            </SvgText>
          </Svg>
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: 20, borderRadius: radii.hero, overflow: 'hidden' },
  fullBleed: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  watermark: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
