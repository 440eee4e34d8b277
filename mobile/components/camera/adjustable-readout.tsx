import type { LucideIcon } from 'lucide-react-native'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { getStepHandlers } from '@/components/ui/key-handlers'
import { mergeClassNames } from '@/components/ui/theme'
import type { StepDirection } from '@/lib/camera/control-limits'
import type { Readout } from '@/lib/camera/readouts'

interface AdjustableReadoutProps {
  label: string
  decrementLabel: string
  incrementLabel: string
  icon: LucideIcon
  readout: Readout
  /** Shows the minus and plus buttons. */
  isExpanded: boolean
  onToggle(): void
  onStep(direction: StepDirection): void
}

/** The alternative to a gesture. It renders nothing when the lens lacks the control. */
export function AdjustableReadout(props: AdjustableReadoutProps): ReactNode {
  const { readout, isExpanded, onStep } = props
  if (readout.minimum === readout.maximum) return null
  return (
    <View className={mergeClassNames('flex-row rounded-full', isExpanded && 'bg-card')}>
      {isExpanded && (
        <IconButton
          label={props.decrementLabel}
          icon={Minus}
          disabled={readout.value <= readout.minimum}
          onPress={() => onStep(-1)}
        />
      )}
      <Pressable
        role="slider"
        aria-label={props.label}
        aria-valuemin={countTenths(readout.minimum)}
        aria-valuemax={countTenths(readout.maximum)}
        aria-valuenow={countTenths(readout.value)}
        aria-valuetext={readout.text}
        className="min-h-11 justify-center rounded-full active:opacity-70"
        onPress={props.onToggle}
        {...getStepHandlers(onStep)}>
        <Chip
          isReadout
          icon={props.icon}
          text={readout.text}
          className={isExpanded ? 'px-2' : ''}
        />
      </Pressable>
      {isExpanded && (
        <IconButton
          label={props.incrementLabel}
          icon={Plus}
          disabled={readout.value >= readout.maximum}
          onPress={() => onStep(1)}
        />
      )}
    </View>
  )
}

/** A phone's accessibility range holds integers only. */
function countTenths(value: number): number {
  return Math.round(value * 10)
}
