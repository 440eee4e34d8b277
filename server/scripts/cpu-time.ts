/** CPU time of all the process's threads, so it includes decoding on the libuv pool. */
export async function measureCpuTime<Result>(
  operation: () => Promise<Result>
): Promise<{ result: Result; cpuMs: number }> {
  const startUsage = process.cpuUsage()
  const result = await operation()
  const { user, system } = process.cpuUsage(startUsage)
  return { result, cpuMs: (user + system) / 1000 }
}
