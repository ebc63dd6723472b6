import { renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

test('OpenCC is credited with its license', async () => {
  await renderApp({ url: '/settings/acknowledgements' });

  expect(await screen.findByRole('button', { name: /OpenCC/ })).toHaveTextContent(/Apache 2\.0/);
});
