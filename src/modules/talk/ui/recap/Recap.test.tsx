import { ENDED_TALK } from '@dev/api/routes/talks';
import { advanceTime } from '@tests/support/render-app';
import { openTalk, pressControl } from '@tests/support/talk-screen';
import { screen } from 'expo-router/testing-library';

const handlers = { 'GET /talks/{id}': () => ENDED_TALK };

test('shows the level at the start and at the end', async () => {
  await openTalk({ handlers });

  expect(screen.getByTestId('recap-level')).toHaveTextContent('2.0 → 2.3');
});

test('adds only the chosen words to study', async () => {
  const { runtime } = await openTalk({ handlers });
  await advanceTime(1000);
  await pressControl('add-recap-words');

  await pressControl('word-row-wo3');
  await pressControl('add-chosen-words');

  expect([...runtime.cards.store.getState().cardsByWordId.keys()]).toEqual([
    'yao4',
    'liang3',
    'wan3',
    'mi3fan4',
  ]);
});

test('a phrase opens the evidence for its level', async () => {
  await openTalk({ handlers });

  await pressControl('phrase-level');

  expect(screen.getByTestId('level-evidence')).toHaveTextContent(/碗wǎnHSK 3/);
});
