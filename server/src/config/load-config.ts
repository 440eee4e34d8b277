import type { z } from 'zod'
import {
  appStoreVariablesSchema,
  googlePlayVariablesSchema,
  serverVariablesSchema,
} from './variable-schemas'

export type AppStoreConfig = z.infer<typeof appStoreVariablesSchema>
export type GooglePlayConfig = z.infer<typeof googlePlayVariablesSchema>

export interface Config extends z.infer<typeof serverVariablesSchema> {
  appStore?: AppStoreConfig
  googlePlay?: GooglePlayConfig
}

/** Its message names every missing or invalid variable and none of their values. */
export class ConfigError extends Error {}

/** Empty variables count as unset. A store is optional, but one of its variables requires all. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  )
  const problems: string[] = []

  function parseGroup<Schema extends z.ZodObject>(schema: Schema): z.infer<Schema> | undefined {
    const { data, error } = schema.safeParse(variables)
    for (const { path, message } of error?.issues ?? []) {
      problems.push(`${path.join('.')}: ${variables[String(path[0])] ? message : 'is not set'}`)
    }
    return data
  }
  function parseOptionalGroup<Schema extends z.ZodObject>(
    schema: Schema
  ): z.infer<Schema> | undefined {
    return Object.keys(schema.shape).some((name) => variables[name])
      ? parseGroup(schema)
      : undefined
  }

  const server = parseGroup(serverVariablesSchema)
  const appStore = parseOptionalGroup(appStoreVariablesSchema)
  const googlePlay = parseOptionalGroup(googlePlayVariablesSchema)
  if (!server || problems.length > 0) {
    throw new ConfigError(['Invalid configuration (see .env.example):', ...problems].join('\n  '))
  }
  return { ...server, appStore, googlePlay }
}
