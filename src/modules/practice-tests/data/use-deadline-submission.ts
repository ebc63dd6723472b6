import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';

import { useSubmitTest, useUnfinishedTest } from './queries';

const POLL_INTERVAL_MS = 250;

/** Submits the unfinished test at its deadline, on any screen, or at the first launch after it. */
export function useDeadlineSubmission(): void {
  const { t } = useTranslation();
  const deadline = useUnfinishedTest().data?.deadline;
  const { mutate: submitTest } = useSubmitTest();

  useEffect(() => {
    if (deadline === undefined) return;
    // One long timeout would not count the time during which the device sleeps.
    const timer = setInterval(() => {
      if (Date.now() < deadline) return;
      clearInterval(timer);
      submitTest(undefined, { onSuccess: () => showToast(t('practiceTests.autoSubmitted')) });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline, submitTest, t]);
}
