/** Calls `task(handle)` and closes the reader or writer afterwards, also after a failure. */
export async function withFileHandle(handlePromise, task) {
  const handle = await handlePromise
  try {
    return await task(handle)
  } finally {
    await handle.close()
  }
}
