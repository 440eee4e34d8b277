/** Every call shares one result of `load`. A rejected load is repeated by the next call. */
export function memoizeLoader<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let resultPromise: Promise<Result> | undefined
  return () =>
    (resultPromise ??= load().catch((error: unknown) => {
      resultPromise = undefined
      throw error
    }))
}
