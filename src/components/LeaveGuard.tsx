import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from './Sheet';

interface LeaveGuardProps {
  /** False lets the screen close without a question. */
  isActive: boolean;
  title: string;
  message: string;
  leaveLabel: string;
  stayLabel: string;
}

/** Asks before its screen closes: by a button, the back gesture or Android's back button. */
export function LeaveGuard({ isActive, title, message, leaveLabel, stayLabel }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={isActive && blockedAction !== null}
      title={title}
      message={message}
      confirmButton={{ label: leaveLabel, variant: 'danger', onPress: leaveScreen }}
      cancelLabel={stayLabel}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
