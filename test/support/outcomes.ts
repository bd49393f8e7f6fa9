/** `ok`, or the code of the refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    error => error.code ?? Promise.reject(error),
  );

/** Makes the calls at once, and counts each outcome. */
export async function outcomesOf(
  count: number,
  call: (index: number) => Promise<unknown>,
): Promise<Record<string, number>> {
  const outcomes = await Promise.all(
    Array.from({length: count}, (_, index) => outcomeOf(call(index))),
  );
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
