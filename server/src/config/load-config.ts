import type { z } from 'zod'
import type { StorePlatform } from '@smidge/core/api/purchases'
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
  const issueDescriptions: string[] = []

  function parseGroup<Schema extends z.ZodObject>(schema: Schema): z.infer<Schema> | undefined {
    const { data, error } = schema.safeParse(variables)
    for (const { path, message } of error?.issues ?? []) {
      issueDescriptions.push(
        `${path.join('.')}: ${variables[String(path[0])] ? message : 'is not set'}`
      )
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
  if (!server || issueDescriptions.length > 0) {
    throw new ConfigError(
      ['Invalid configuration (see .env.example):', ...issueDescriptions].join('\n  ')
    )
  }
  return { ...server, appStore, googlePlay }
}

export function listStoreVariableNames(platform: StorePlatform): string[] {
  const schema = platform === 'ios' ? appStoreVariablesSchema : googlePlayVariablesSchema
  return Object.keys(schema.shape)
}
