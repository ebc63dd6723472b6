import { useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, gradients, spacing, type GradientName } from '@/lib/theme';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the top, below the status bar. */
  header?: ReactNode;
  /** A full-bleed `Hero` that replaces `header`. It scrolls with the content. */
  hero?: ReactNode;
  /** The gradient of `hero`, whose color stays behind the status bar once it scrolls away. */
  heroGradient?: GradientName;
  /** Stays at the bottom and holds the primary action. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlashList, or that fills the screen. */
  isScrollable?: boolean;
  /** True inside the tab navigator, whose bar already clears the home indicator. */
  isTab?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  header,
  hero,
  heroGradient = 'hero',
  footer,
  isScrollable = true,
  isTab = false,
  contentStyle,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;

  return (
    <View testID={testID} style={[styles.screen, !hero && { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          bounces={!hero}
          onScroll={
            hero ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0) : undefined
          }
          scrollEventThrottle={50}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollArea, { paddingBottom: contentBottomInset }]}
        >
          {hero}
          <View style={[styles.content, Boolean(hero) && styles.belowHero, contentStyle]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, { paddingBottom: contentBottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {isScrolled && (
        <View
          style={[
            styles.statusBarFill,
            { height: insets.top, backgroundColor: gradients[heroGradient][0] },
          ]}
        />
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            !isTab && styles.footerSurface,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarFill: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollArea: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  belowHero: { paddingTop: spacing.lg },
  fixedContent: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
