import { selectSceneType } from '@smidge/core/coaching/machine/selectors'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import Moon from 'lucide-react-native/icons/moon'
import Mountain from 'lucide-react-native/icons/mountain'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Shapes from 'lucide-react-native/icons/shapes'
import User from 'lucide-react-native/icons/user'
import Utensils from 'lucide-react-native/icons/utensils'
import type { ReactNode } from 'react'
import { useCoachState } from '@/components/runtime/store-hooks'
import { Chip } from '@/components/ui/chip'

const CHIP_BY_SCENE_TYPE: Record<SceneType, { text: string; icon: LucideIcon }> = {
  person: { text: 'Person', icon: User },
  landscape: { text: 'Landscape', icon: Mountain },
  pet: { text: 'Pet', icon: PawPrint },
  food: { text: 'Food', icon: Utensils },
  night: { text: 'Night', icon: Moon },
  document: { text: 'Document', icon: FileText },
  other: { text: 'Other', icon: Shapes },
}

export function SceneChip(): ReactNode {
  const sceneType = useCoachState(selectSceneType)
  if (!sceneType) return null
  const { text, icon } = CHIP_BY_SCENE_TYPE[sceneType]
  return (
    <Chip
      accessible
      role="img"
      aria-label={`Scene: ${text}`}
      text={text}
      icon={icon}
      className="shrink"
    />
  )
}
