import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import MailCheck from 'lucide-react-native/icons/mail-check'
import Send from 'lucide-react-native/icons/send'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ColorToken } from '@/components/ui/tokens'
import type { DeliveryStatus } from './support-hooks'

interface DeliveryAppearance {
  icon: LucideIcon
  color: ColorToken
  title: string
  description: string
}

export const APPEARANCE_BY_DELIVERY_STATUS: Record<DeliveryStatus, DeliveryAppearance> = {
  sending: {
    icon: Send,
    color: 'primary',
    title: 'Sending…',
    description: 'You don’t have to wait here.',
  },
  offline: {
    icon: WifiOff,
    color: 'primary',
    title: 'Waiting to send',
    description: 'It will go out the next time Smidge is open and online.',
  },
  server_unreachable: {
    icon: Clock,
    color: 'primary',
    title: 'Waiting to send',
    description: 'Smidge can’t reach us right now. It will keep trying.',
  },
  rate_limited: {
    icon: Clock,
    color: 'primary',
    title: 'Waiting to send',
    description: 'You’ve reached the limit for now. Smidge will send it later.',
  },
  sent: {
    icon: MailCheck,
    color: 'success',
    title: 'Message sent',
    description: 'Thanks for writing.',
  },
  rejected: {
    icon: CircleAlert,
    color: 'destructive',
    title: 'Not sent',
    description: 'It needs a change before it can go out.',
  },
}
