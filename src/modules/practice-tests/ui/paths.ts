export function getTestPath(levelId: string) {
  return `/practice-tests/${levelId}` as const;
}

export function getAttemptPath(attemptId: string) {
  return `/practice-tests/attempts/${attemptId}` as const;
}
