import { getRemainingSessionCount, type Entitlement } from '@smidge/core/entitlement/entitlement'
import { PLAN_BY_PRODUCT_ID } from '@smidge/core/entitlement/products'
import { isFuture } from 'date-fns/isFuture'
import { router } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useIsOnline } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useEntitlement, usePlan } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import {
  formatDay,
  getScheduledChangeText,
  PERIOD_NAMES,
  QUOTA_PENDING_TEXT,
  TIER_NAMES,
} from '@/lib/billing/plan-texts'

export function UsageCard(): ReactNode {
  const { entitlementCache } = useRuntime()
  const entitlement = useEntitlement()
  const { tier, productId, isQuotaPending } = usePlan()
  const { hasRefreshFailed } = useStore(entitlementCache.store)
  const isUnreachable = !useIsOnline() || hasRefreshFailed
  const periodName = productId && PERIOD_NAMES[PLAN_BY_PRODUCT_ID[productId].period]
  const statusText = isQuotaPending ? QUOTA_PENDING_TEXT : getStatusText(entitlement, isUnreachable)

  useEffect(() => void entitlementCache.refreshEntitlement(), [entitlementCache])

  return (
    <Card role="group" aria-label="Your plan" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="max-w-full text-primary">
          {[TIER_NAMES[tier], periodName].filter(Boolean).join(' · ')}
        </Text>
        {entitlement && isFuture(entitlement.periodResetAt) && (
          <Text variant="caption">Resets {formatDay(entitlement.periodResetAt)}</Text>
        )}
      </View>
      {entitlement && <SessionMeter entitlement={entitlement} />}
      {statusText && (
        <View className="flex-row items-center gap-2">
          <Icon icon={isUnreachable ? CloudOff : Clock} size={16} color="muted-foreground" />
          <Text variant="caption" className="flex-1">
            {statusText}
          </Text>
        </View>
      )}
      {tier !== 'elite' && (
        <Button
          label={tier === 'free' ? 'Upgrade' : 'Upgrade to Elite'}
          variant={tier === 'free' ? 'primary' : 'secondary'}
          size="compact"
          className="mt-1"
          onPress={() => router.navigate('/plans')}
        />
      )}
    </Card>
  )
}

function SessionMeter({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { usedThisPeriod, monthlyQuota } = entitlement
  const sessionCount = getRemainingSessionCount(entitlement)
  return (
    <View className="-mt-1 gap-2.5">
      <View accessible className="flex-row flex-wrap items-baseline">
        <Text variant="display">{sessionCount} </Text>
        <Text className="max-w-full text-muted-foreground">
          {sessionCount === 1 ? 'session' : 'sessions'} left · {usedThisPeriod}&nbsp;used
        </Text>
      </View>
      <View aria-hidden className="h-1.5 rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${(100 * sessionCount) / monthlyQuota}%` }}
        />
      </View>
    </View>
  )
}

function getStatusText(entitlement: Entitlement | null, isUnreachable: boolean): string | null {
  if (!entitlement) {
    return isUnreachable ? 'Connect to see your coaching sessions.' : 'Checking your sessions…'
  }
  const { isTrial, expiresAt, periodResetAt } = entitlement
  if (isUnreachable) {
    return isFuture(periodResetAt)
      ? 'Not connected. This is your last known count.'
      : 'Not connected. Your sessions have reset since Smidge last checked.'
  }
  const trialText =
    isTrial && expiresAt && isFuture(expiresAt) ? `Free trial until ${formatDay(expiresAt)}` : null
  return getScheduledChangeText(entitlement) ?? trialText
}
