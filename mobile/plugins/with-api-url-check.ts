import { withDangerousMod, type ConfigPlugin, type Mod } from 'expo/config-plugins'

/** A mod, so that it stops `expo prebuild` but not `expo export`, which runs no mods. */
const withApiUrlCheck: ConfigPlugin = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', checkApiUrl]), ['android', checkApiUrl])

export default withApiUrlCheck

const checkApiUrl: Mod<unknown> = (config) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? ''
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a production build, received "${apiUrl}". ` +
        'Set it in mobile/.env, or build with APP_VARIANT=development.'
    )
  }
  return config
}
