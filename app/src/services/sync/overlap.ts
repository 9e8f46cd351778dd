/** Waits for a request and a write that run side by side. Neither is left running on a failure. */
export async function overlap<Reply>(
  request: Promise<Reply> | undefined,
  write: Promise<void> | undefined,
): Promise<Reply | undefined> {
  await Promise.allSettled([request, write]);
  await write;
  return request;
}
