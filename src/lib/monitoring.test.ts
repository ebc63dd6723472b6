import * as Sentry from '@sentry/react-native';

import { initializeMonitoring } from './monitoring';

beforeEach(() => jest.mocked(Sentry.init).mockClear());

test('monitoring is off without a DSN', () => {
  initializeMonitoring(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an event keeps its exception and loses transcripts and tokens', () => {
  initializeMonitoring('https://key@localhost/1');
  const { beforeSend } = jest.mocked(Sentry.init).mock.calls[0][0];
  const exception = { values: [{ type: 'TypeError' }] };

  const sentEvent = beforeSend({
    exception,
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { transcript: '我叫小明' },
    user: { email: 'learner@example.com' },
    breadcrumbs: [{ data: { url: '/recordings/signed-token' } }],
  });

  expect(sentEvent).toEqual({ exception });
});
