import { useTranslation } from 'react-i18next';

import { StateView } from '@/components';
import { openSignIn } from '@/lib/navigation';

/** What a guest sees on a talk screen that was reached by a link or left open at sign-out. */
export function SignInRequired() {
  const { t } = useTranslation();
  return (
    <StateView
      icon="lock"
      title={t('talk.signInTitle')}
      message={t('talk.signInMessage')}
      action={{ label: t('common.signIn'), onPress: () => openSignIn() }}
      testID="sign-in-required"
    />
  );
}
