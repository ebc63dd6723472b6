import { createErrorResponse } from '@dev/api/in-memory-api';
import { SAMPLE_PROFILE, SAMPLE_TOKENS } from '@dev/api/routes/account';
import { advanceTime } from '@tests/support/render-app';
import { countRequests, openTalk, pressControl } from '@tests/support/talk-screen';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

const settings = { recordingNoticeUserIds: [SAMPLE_TOKENS.userId] };

test('tells the learner about recordings before the first talk starts', async () => {
  const { api } = await openTalk({ url: '/talk' });

  await pressControl('start-talk');

  expect(screen.getByText(/We keep your recordings/)).toBeOnTheScreen();
  expect(countRequests(api, 'POST /talks')).toBe(0);
});

test('sends the target words with the start', async () => {
  const { api } = await openTalk({
    url: '/talk',
    settings,
    prepare: (runtime) => runtime.cards.addWords(['cha2']),
  });

  await pressControl('start-talk');

  const { body } = api.requests.find(({ route }) => route === 'POST /talks');
  expect(body.targetWordIds).toEqual(['cha2']);
});

test('ignores card changes while covered, and catches up when focused', async () => {
  const { runtime } = await openTalk({ url: '/talk' });
  act(() => router.push('/talks'));
  await advanceTime(1000);
  const findTargetWords = () =>
    screen.queryByTestId('target-words', { includeHiddenElements: true });

  await act(() => runtime.cards.addWords(['cha2']));
  await advanceTime(1000);
  expect(findTargetWords()).toBeNull();

  act(() => router.back());
  await advanceTime(1000);
  expect(findTargetWords()).not.toBeNull();
});

test('cannot start a talk offline', async () => {
  const { services } = await openTalk({ url: '/talk' });

  act(() => services.connectivity.setIsOnline(false));

  expect(screen.getByTestId('start-talk')).toBeDisabled();
});

test('shows the reset date to Ultimate with no minutes', async () => {
  const entitlement = {
    ...SAMPLE_PROFILE.entitlement,
    tier: 'ultimate',
    resetsAt: '2027-02-28T12:00:00Z',
  };
  await openTalk({
    url: '/talk',
    handlers: { 'GET /me': () => ({ ...SAMPLE_PROFILE, entitlement, nextTalk: null }) },
  });

  expect(screen.getByText(/They reset on Feb 28, 2027/)).toBeOnTheScreen();
  expect(screen.getByTestId('start-talk')).toBeDisabled();
});

test('offers to end a talk that is open elsewhere', async () => {
  const { api } = await openTalk({
    url: '/talk',
    settings,
    handlers: {
      'POST /talks': () =>
        createErrorResponse(409, { code: 'talk_already_active', activeTalkId: 'other' }),
    },
  });

  await pressControl('start-talk');
  await pressControl('confirm');

  const { url } = api.requests.find(({ route }) => route === 'POST /talks/{id}/end');
  expect(url.pathname).toBe('/talks/other/end');
});
