import { getRemainingSessionCount } from '@smidge/core/entitlement/entitlement'
import { isFuture } from 'date-fns/isFuture'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useEntitlement, usePlan } from '@/components/runtime/store-hooks'
import { Heading, Text } from '@/components/ui/text'
import { formatDay } from '@/lib/billing/plan-texts'

export function PlansHeadline(): ReactNode {
  const entitlement = useEntitlement()
  const { isQuotaPending } = usePlan()
  const isQuotaExhausted =
    !isQuotaPending &&
    entitlement !== null &&
    getRemainingSessionCount(entitlement) === 0 &&
    isFuture(entitlement.periodResetAt)

  return (
    <View className="gap-2 px-1">
      <Heading level={1} variant="display">
        {isQuotaExhausted
          ? `More sessions on ${formatDay(entitlement.periodResetAt)}.`
          : 'A coach for every photo.'}
      </Heading>
      {isQuotaExhausted && (
        <Text className="text-muted-foreground">
          You’ve used all {entitlement.monthlyQuota} this month.{' '}
          {entitlement.tier === 'elite'
            ? 'The camera and filters keep working.'
            : 'Upgrade to get more right now.'}
        </Text>
      )}
    </View>
  )
}
