import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Sheet, Text } from '@/components';
import type { Schemas } from '@/lib/api';
import { showToast } from '@/lib/toast';

import { useTalkApi } from '../../data/talk-api';

const REASONS = ['wrong', 'inappropriate'] as const;

interface ReportButtonProps {
  talkId: string;
  turnId: string;
  isReported: boolean;
}

export function ReportButton({ talkId, turnId, isReported }: ReportButtonProps) {
  const { t } = useTranslation();
  const api = useTalkApi(talkId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const report = useMutation({
    mutationFn: (reason: Schemas['ReportReason']) => api.reportReply(turnId, reason),
    onSuccess() {
      setIsSheetVisible(false);
      showToast(t('talk.report.sent'));
    },
  });
  const hasBeenReported = isReported || report.isSuccess;

  return (
    <>
      <IconButton
        icon={hasBeenReported ? 'check' : 'flag'}
        iconSize={15}
        variant="plain"
        label={t(hasBeenReported ? 'talk.report.sent' : 'talk.report.title')}
        onPress={() => setIsSheetVisible(true)}
        isDisabled={hasBeenReported}
        testID="report-reply"
      />
      {isSheetVisible && (
        <Sheet isVisible title={t('talk.report.title')} onClose={() => setIsSheetVisible(false)}>
          <Text color="textSecondary">{t('talk.report.message')}</Text>
          {REASONS.map((reason) => (
            <Button
              key={reason}
              variant="outline"
              label={t(`talk.report.${reason}`)}
              onPress={() => report.mutate(reason)}
              isLoading={report.isPending && report.variables === reason}
              testID={`report-${reason}`}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
