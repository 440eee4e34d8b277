import type { CueId } from '@smidge/core/coaching/cue'
import type { BannerPhase, BannerView } from '@smidge/core/coaching/machine/banner-view'
import type { NoticeId } from '@smidge/core/coaching/tips/status-texts'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Focus from 'lucide-react-native/icons/focus'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import Scan from 'lucide-react-native/icons/scan'
import Sun from 'lucide-react-native/icons/sun'
import SunDim from 'lucide-react-native/icons/sun-dim'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Undo from 'lucide-react-native/icons/undo-2'
import Vibrate from 'lucide-react-native/icons/vibrate'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import type { ColorToken } from '@/lib/theme/tokens'

export interface BannerAppearance {
  icon: LucideIcon
  iconColor: ColorToken
  tileColor: ColorToken
  labelColor: ColorToken
}

type BannerColors = Omit<BannerAppearance, 'icon'>

/** Each phase differs from the others in its icon or its tile's fill, not only in hue. */
const APPEARANCE_BY_PHASE: Record<BannerPhase, BannerColors & { icon?: LucideIcon }> = {
  waiting: { ...getTonalColors('muted-foreground'), icon: Eye },
  active: getFilledColors('primary'),
  improving: { ...getFilledColors('primary'), icon: TrendingUp },
  overshot: { ...getFilledColors('foreground'), icon: Undo },
  resolved: { ...getTonalColors('success'), icon: ThumbsUp },
  ready: { ...getFilledColors('success'), icon: Check },
  advisory: getTonalColors('primary'),
  notice: { ...getTonalColors('muted-foreground'), icon: Info },
}

const ICON_BY_CUE_ID: Partial<Record<CueId, LucideIcon>> = {
  lens_occlusion: EyeOff,
  backlight: Sun,
  overexposure: SunDim,
  underexposure: Sun,
  low_light: Lightbulb,
  camera_shake: Vibrate,
  subject_motion: Hourglass,
  subject_defocus: Focus,
  min_focus_distance: Focus,
  zoom_out: ZoomOut,
  zoom_in: ZoomIn,
  zoom_excessive: ZoomOut,
}

const ICON_BY_NOTICE_ID: Partial<Record<NoticeId, LucideIcon>> = {
  offline: WifiOff,
  failed_before_tip: WifiOff,
  expired: Hourglass,
}

export function getBannerAppearance(
  { phase, cueId }: BannerView,
  noticeId: NoticeId | null
): BannerAppearance {
  const { icon: phaseIcon, ...colors } = APPEARANCE_BY_PHASE[phase]
  const noticeIcon = noticeId && ICON_BY_NOTICE_ID[noticeId]
  const cueIcon = cueId && ICON_BY_CUE_ID[cueId]
  return { ...colors, icon: noticeIcon ?? phaseIcon ?? cueIcon ?? Scan }
}

function getFilledColors(color: ColorToken): BannerColors {
  return { iconColor: 'primary-foreground', tileColor: color, labelColor: color }
}

function getTonalColors(color: ColorToken): BannerColors {
  return { iconColor: color, tileColor: 'secondary', labelColor: color }
}
