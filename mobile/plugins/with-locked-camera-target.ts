import { PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import { build as serializeProject } from '@bacons/xcode/json'
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins'
import { writeFile } from 'node:fs/promises'

const TARGET_NAME = 'LockedCamera'

/**
 * apple-targets has no type for a capture extension. targets/locked-camera uses its other
 * ExtensionKit type, `app-intent`, and this plugin replaces the values that the type hard-codes.
 */
const withLockedCameraTarget: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot)
      const project = XcodeProject.open(projectPath)
      const target = project.rootObject.props.targets.find(
        ({ props }) => props.name === TARGET_NAME
      )
      if (!target || !PBXNativeTarget.is(target) || !target.props.productReference) {
        throw new Error(`${projectPath} has no target named ${TARGET_NAME}`)
      }

      target.props.productReference.props.path = `${TARGET_NAME}.appex`
      for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
        Object.assign(props.buildSettings, {
          IPHONEOS_DEPLOYMENT_TARGET: '18.0',
          CURRENT_PROJECT_VERSION: config.ios?.buildNumber,
          INFOPLIST_KEY_NSCameraUsageDescription: config.ios?.infoPlist?.NSCameraUsageDescription,
        })
      }
      await writeFile(projectPath, serializeProject(project.toJSON()))
      return modConfig
    },
  ])

export default withLockedCameraTarget
