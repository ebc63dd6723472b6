import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components';
import { createStyles, MINIMUM_TARGET_SIZE, radii } from '@/lib/theme';

import { groupBySection } from '../../logic/scoring';
import type { UnfinishedTest } from '../../logic/types';

interface QuestionGridProps {
  test: UnfinishedTest;
  onSelect: (index: number) => void;
}

/** Every question's number by section: filled with a check when answered, dashed when not. */
export function QuestionGrid({ test, onSelect }: QuestionGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return groupBySection(test.questions).map(({ name, entries }) => (
    <Fragment key={name}>
      <Text variant="overline" color="textSecondary" role="heading">
        {t(`practiceTests.sections.${name}`)}
      </Text>
      <Row gap="xs" wraps>
        {entries.map(({ index, answer }) => {
          const status = answer.selectedWordId === null ? 'unanswered' : 'answered';
          const number = index + 1;
          return (
            <Touchable
              key={index}
              aria-label={t(`practiceTests.navigator.${status}`, { number })}
              onPress={() => onSelect(index)}
              testID={`question-${number}`}
              style={[styles.target, index === test.currentIndex && styles.current]}
            >
              <View style={[styles.cell, styles[status]]}>
                <Text variant="label" color={status === 'answered' ? 'info' : 'text'}>
                  {String(number)}
                </Text>
                {status === 'answered' && <Icon name="check" size={12} color="info" />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Fragment>
  ));
}

const useStyles = createStyles((colors) => ({
  target: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  current: { borderColor: colors.text },
  cell: {
    minWidth: MINIMUM_TARGET_SIZE,
    minHeight: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  answered: { backgroundColor: colors.infoSubtle },
  unanswered: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
