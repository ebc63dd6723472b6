import { useTranslation } from 'react-i18next';

import { Button, Notice, Row, Sheet, Text } from '@/components';

import { useSubmitTest } from '../../data/queries';
import type { UnfinishedTest } from '../../logic/types';
import { countUnanswered } from '../../logic/unfinished-test';
import { Countdown } from '../Countdown';
import { QuestionGrid } from './QuestionGrid';

/** `confirming` is the same sheet, since iOS cannot present a modal while another one closes. */
export type NavigatorMode = 'closed' | 'browsing' | 'confirming';

interface NavigatorSheetProps {
  test: UnfinishedTest;
  mode: NavigatorMode;
  onChangeMode: (mode: NavigatorMode) => void;
  onSelect: (index: number) => void;
}

function SubmitConfirmation({ test, onCancel }: { test: UnfinishedTest; onCancel: () => void }) {
  const { t } = useTranslation();
  const submitTest = useSubmitTest();
  const count = countUnanswered(test);
  // Cancel takes the position of Finish, so that a double tap does not submit.
  return (
    <>
      {count > 0 && (
        <Notice
          icon="alert-circle"
          message={t('practiceTests.navigator.unansweredWarning', { count })}
          testID="unanswered-warning"
        />
      )}
      <Button
        label={t(`practiceTests.navigator.${count > 0 ? 'submitAnyway' : 'submit'}`)}
        onPress={() => submitTest.mutate()}
        isLoading={submitTest.isPending}
        testID="submit-test"
      />
      <Button
        variant="plain"
        label={t('practiceTests.keepGoing')}
        onPress={onCancel}
        testID="cancel"
      />
    </>
  );
}

export function NavigatorSheet({ test, mode, onChangeMode, onSelect }: NavigatorSheetProps) {
  const { t } = useTranslation();
  const total = test.questions.length;
  const closeSheet = () => onChangeMode('closed');
  if (mode === 'closed') return null;

  return (
    <Sheet
      isVisible
      title={t(`practiceTests.navigator.${mode}`)}
      onClose={closeSheet}
      testID="question-navigator"
      footer={
        mode === 'confirming' ? (
          <SubmitConfirmation test={test} onCancel={closeSheet} />
        ) : (
          <Button
            variant="subtle"
            icon="flag"
            label={t('practiceTests.finish')}
            onPress={() => onChangeMode('confirming')}
            testID="finish-test"
          />
        )
      }
    >
      <Row justify="space-between" wraps>
        <Text color="textSecondary" testID="answered-count">
          {t('practiceTests.answeredCount', { answered: total - countUnanswered(test), total })}
        </Text>
        <Countdown test={test} />
      </Row>
      <QuestionGrid test={test} onSelect={onSelect} />
    </Sheet>
  );
}
