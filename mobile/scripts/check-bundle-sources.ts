// Fails the build if a phone bundle contains a stand-in or any other tooling.
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const TOOLING_SOURCE_PATTERN = /^\/(dev|e2e|bench|[^/]+\/test)\//
const ENTRY_SOURCE = '/mobile/index.ts'

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(__dirname, '../dist/_expo/static/js', platform)
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources
    )

  // Confirms the path format that the pattern assumes.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source maps do not list ${ENTRY_SOURCE}`)
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source))
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling: ${toolingSources.join(', ')}`)
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/, e2e/, bench/ or tests`)
}
