/** Rejects when `operation` has not settled after timeoutMs. It does not cancel `operation`. */
export async function waitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
