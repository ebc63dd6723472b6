/** Import this in a test of a long list. Without measurements, FlashList renders every row. */
import '@shopify/flash-list/jestSetup';

beforeAll(() => {
  // The library's set-up also replaces FlashList with an export that version 2.0.2 lacks.
  jest.dontMock('@shopify/flash-list');
});
