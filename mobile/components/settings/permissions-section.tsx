import AudioLines from 'lucide-react-native/icons/audio-lines'
import Ban from 'lucide-react-native/icons/ban'
import Camera from 'lucide-react-native/icons/camera'
import Check from 'lucide-react-native/icons/check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import Images from 'lucide-react-native/icons/images'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Icon } from '@/components/ui/icon'
import { ListRow, ListSection } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { PERMISSION_NAMES, type PermissionName } from '@/lib/services/device'

const ROW_PROPS_BY_PERMISSION = {
  camera: { icon: Camera, title: 'Camera' },
  microphone: { icon: Mic, title: 'Microphone' },
  speech: { icon: AudioLines, title: 'Speech' },
  photoLibrary: { icon: Images, title: 'Photo library' },
}

const APPEARANCE_BY_STATUS = {
  granted: { icon: Check, color: 'success', text: 'Allowed' },
  denied: { icon: Ban, color: 'destructive', text: 'Off' },
  undetermined: { icon: CircleDashed, color: 'muted-foreground', text: 'Not set' },
} as const

export function PermissionsSection(): ReactNode {
  return (
    <ListSection title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </ListSection>
  )
}

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { permissions, services } = useRuntime()
  const status = usePermissionStatus(name)
  const { icon, color, text } = APPEARANCE_BY_STATUS[status]

  function changePermission(): void {
    // After the first prompt, only the system settings can change a permission.
    if (status === 'undetermined') void permissions.requestPermission(name)
    else void services.permissionService.openSystemSettings()
  }

  return (
    <ListRow {...ROW_PROPS_BY_PERMISSION[name]} onPress={changePermission}>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={15} color={color} />
        <Text variant="caption">{text}</Text>
      </View>
    </ListRow>
  )
}
