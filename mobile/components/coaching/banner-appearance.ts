import { CUE_POLICIES, type CueId } from '@smidge/core/coaching/cue'
import type { BannerPhase, BannerView } from '@smidge/core/coaching/output/banner-view'
import type { NoticeId } from '@smidge/core/coaching/limits'
import type { LucideIcon } from 'lucide-react-native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Focus from 'lucide-react-native/icons/focus'
import Footprints from 'lucide-react-native/icons/footprints'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import PawPrint from 'lucide-react-native/icons/paw-print'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Scan from 'lucide-react-native/icons/scan'
import ScanFace from 'lucide-react-native/icons/scan-face'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Sun from 'lucide-react-native/icons/sun'
import SunDim from 'lucide-react-native/icons/sun-dim'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Undo from 'lucide-react-native/icons/undo-2'
import Users from 'lucide-react-native/icons/users'
import Vibrate from 'lucide-react-native/icons/vibrate'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import type { ColorToken } from '@/components/ui/tokens'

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
  unresolved: { ...getTonalColors('foreground'), icon: CircleAlert },
  warning: getTonalColors('primary'),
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
  rotate_left: RotateCcw,
  rotate_right: RotateCw,
  move_left: ArrowLeft,
  move_right: ArrowRight,
  move_back: Footprints,
  tilt_up: ArrowUp,
  tilt_down: ArrowDown,
  pose_look_at_camera: Users,
  pose_close_gaps: Users,
  pose_eye_level: PawPrint,
}

const ICON_BY_NOTICE_ID: Partial<Record<NoticeId, LucideIcon>> = {
  offline: WifiOff,
  failed_before_tip: WifiOff,
  refunded: WifiOff,
  expired: Hourglass,
}

export function getBannerAppearance(
  { phase, cueId }: BannerView,
  noticeId: NoticeId | null
): BannerAppearance {
  const { icon: phaseIcon, ...colors } = APPEARANCE_BY_PHASE[phase]
  const noticeIcon = noticeId && ICON_BY_NOTICE_ID[noticeId]
  const cueIcon = cueId && getCueIcon(cueId)
  return { ...colors, icon: noticeIcon ?? phaseIcon ?? cueIcon ?? Scan }
}

function getCueIcon(cueId: CueId): LucideIcon | undefined {
  const { family } = CUE_POLICIES[cueId]
  if (family === 'style') return Sparkles
  // A pose cue has no arrow, because the subject's left is not the photographer's.
  return ICON_BY_CUE_ID[cueId] ?? (family === 'pose' ? ScanFace : undefined)
}

function getFilledColors(color: ColorToken): BannerColors {
  return { iconColor: 'primary-foreground', tileColor: color, labelColor: color }
}

function getTonalColors(color: ColorToken): BannerColors {
  return { iconColor: color, tileColor: 'secondary', labelColor: color }
}
