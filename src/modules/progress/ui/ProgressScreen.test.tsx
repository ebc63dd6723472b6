import { renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

test('the calendar shows a finished lesson on its day', async () => {
  await renderApp({
    url: '/progress',
    prepare: ({ database }) =>
      database.run(
        "INSERT INTO lesson_completions VALUES ('id', 'guest', '1-hello', 9, 12, ?, 1)",
        [Date.now()],
      ),
  });

  const day = await screen.findByLabelText(/1 lesson$/);

  expect(day).toHaveTextContent(String(new Date().getDate()));
});
