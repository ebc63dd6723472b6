import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '@/lib/theme';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  testID?: string;
}

/** A bottom panel over a scrim. Use it directly as the screen of a transparent modal route. */
export function SheetPanel({ title, onClose, children, footer, testID }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        testID={testID}
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        <Row style={styles.header}>
          <Text variant="section" size={20} role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="x"
            variant="muted"
            label={t('common.close')}
            onPress={onClose}
            testID="close-sheet"
          />
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
      <ToastHost />
    </View>
  );
}

export function Sheet({ isVisible, ...panelProps }: SheetPanelProps & { isVisible: boolean }) {
  return (
    <Modal
      visible={isVisible}
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmButton,
  cancelLabel,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel} testID="confirm-sheet">
      <Text color="textSecondary" style={{ marginBottom: spacing.sm }}>
        {message}
      </Text>
      <Button testID="confirm" {...confirmButton} />
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        testID="cancel"
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.lg, paddingLeft: 20, paddingBottom: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: spacing.sm },
}));
