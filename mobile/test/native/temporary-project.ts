import { execFile } from 'node:child_process'
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { MOBILE_DIRECTORY } from './source-parser'

const COPIED_PATHS = [
  'app.config.ts',
  'package.json',
  'assets/brand',
  'modules',
  'plugins',
  'targets',
]

const requireModule = createRequire(import.meta.url)
const { XML } = requireModule('expo/config-plugins')
const plist = requireModule('@expo/plist').default

/** A copy of the inputs of `expo prebuild`, which shares the installed packages. */
export async function createTemporaryProject() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'smidge-prebuild-'))
  const resolvePath = (filePath) => path.resolve(rootDirectory, 'mobile', filePath)
  await mkdir(resolvePath('.'))
  for (const filePath of COPIED_PATHS) {
    await cp(path.join(MOBILE_DIRECTORY, filePath), resolvePath(filePath), { recursive: true })
  }
  for (const filePath of ['node_modules', '../node_modules']) {
    await symlink(path.join(MOBILE_DIRECTORY, filePath), resolvePath(filePath))
  }

  const readText = (filePath) => readFile(resolvePath(filePath), 'utf8')
  const runScript = (scriptName, args, env = {}) =>
    promisify(execFile)(process.execPath, [requireModule.resolve(scriptName), ...args], {
      cwd: resolvePath('.'),
      env: { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    })

  return {
    resolvePath,
    readText,
    runScript,
    readPlist: async (filePath) => plist.parse(await readText(filePath)),
    readXml: async (filePath) => XML.parseXMLAsync(await readText(filePath)),
    runPrebuild: (env, platform = 'all') =>
      runScript('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], env),
    async runAutolinking(command, platform) {
      const args = [command, '--platform', platform, '--json']
      return JSON.parse((await runScript('expo/bin/autolinking', args)).stdout)
    },
    removeProject: () => rm(rootDirectory, { recursive: true }),
  }
}
