import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `showsOwnError` turns off the toast that a failed mutation otherwise gets. */
    mutationMeta: { showsOwnError?: boolean };
  }
}
