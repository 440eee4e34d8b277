import { startAppStack } from './app-stack'

export default async function startGlobalStack(): Promise<() => Promise<void>> {
  const stack = await startAppStack({ isMinified: false })
  process.env.E2E_APP_URL = stack.appUrl
  process.env.E2E_API_URL = stack.apiUrl
  return stack.close
}
