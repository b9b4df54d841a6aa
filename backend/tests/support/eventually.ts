/** Gives `probe`'s first truthy result. The limit only ends a test that would otherwise hang. */
export async function eventually(probe, limitMs = 60_000) {
  for (const deadline = Date.now() + limitMs; Date.now() < deadline;) {
    const result = await probe();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  throw new Error(`Never came true: ${probe}`);
}

/** Gives the result of the first run whose assertions hold. Where none does, it fails with the last one's diff. */
export async function eventuallyPasses(check, limitMs?) {
  let failure;
  const attempt = () =>
    check().then(
      (result) => ({ result }),
      (error) => void (failure = error),
    );
  return (await eventually(attempt, limitMs).catch(() => Promise.reject(failure))).result;
}
