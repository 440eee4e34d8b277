/** Calls a `/dev` route. It bypasses the fake network, so it works while the app is offline. */
export async function sendDevRequest(url: string, init: RequestInit = {}): Promise<Response> {
  const headers = { 'Content-Type': 'application/json', ...init.headers }
  const response = await fetch(url, init.body ? { ...init, headers } : init)
  if (response.ok) return response
  throw new Error(`${init.method ?? 'GET'} ${url} returned status ${response.status}`)
}
