import { SAMPLE_PROFILE } from '@dev/api/routes/account';
import { renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

test('a spoken level of 3.0 does not read like the syllabus HSK 3.0', async () => {
  const handlers = { 'GET /me': () => ({ ...SAMPLE_PROFILE, spokenLevel: 3 }) };

  await renderApp({ isSignedIn: true, handlers });

  expect(await screen.findByTestId('spoken-level')).toHaveTextContent('Level 3.0');
});
