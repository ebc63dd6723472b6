import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function ManageSubscriptionButton() {
  const { t } = useTranslation();
  const openAppStore = useMutation({ mutationFn: () => openURL(APP_STORE_SUBSCRIPTIONS_URL) });
  return (
    <Button
      variant="outline"
      icon="external-link"
      label={t('billing.actions.manage')}
      onPress={() => openAppStore.mutate()}
      testID="manage-subscription"
    />
  );
}
