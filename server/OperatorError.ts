/** A fault that the operator can mend. Its message says how, so it is shown without a stack. */
export class OperatorError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
