import { MONTHLY_QUOTA_BY_TIER, type Plan } from '@smidge/core/entitlement/entitlement'
import type { PaidTier } from '@smidge/core/entitlement/products'
import Check from 'lucide-react-native/icons/check'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/components/ui/theme'
import type { RadioProps } from '@/components/ui/use-radio-group'
import { getTrialText, PRICE_SUFFIXES, TIER_NAMES } from '@/lib/billing/plan-texts'
import { FILTERS } from '@/lib/filter-catalog/catalog'
import type { StoreProduct } from '@/lib/services/billing'

const FEATURES_BY_TIER: Record<PaidTier, string[]> = {
  premium: [`All ${FILTERS.length} filters, save to Photos`, 'Priority e-mail support'],
  elite: ['Everything in Premium', 'Dedicated customer service'],
}

interface TierCardProps {
  plan: Plan
  /** Undefined while the store has given no price. */
  product: StoreProduct | undefined
  isLoading: boolean
  isCurrent: boolean
  isScheduled: boolean
  radioProps: RadioProps
}

export function TierCard({
  plan: { tier, period },
  product,
  isLoading,
  isCurrent,
  isScheduled,
  radioProps,
}: TierCardProps): ReactNode {
  const isSelected = radioProps['aria-checked']
  const offerText = isScheduled ? 'Your next plan' : getTrialText(product)
  const badgeText = isCurrent ? 'Your plan' : offerText
  const quotaText = `${MONTHLY_QUOTA_BY_TIER[tier]} coaching sessions a month`
  return (
    <Pressable
      className={mergeClassNames(
        'gap-1.5 rounded-xl bg-card active:opacity-70',
        isSelected ? 'border-2 border-primary p-[15px]' : 'border border-border p-4'
      )}
      {...radioProps}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-2.5">
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'primary' : 'foreground'}
          />
          <Text variant="heading" className="shrink">
            {TIER_NAMES[tier]}
          </Text>
        </View>
        {isLoading && <View className="h-5 w-24 rounded-full bg-secondary" />}
        {product && (
          <Text className="max-w-full font-sans-semibold">
            {product.displayPrice} <Text variant="caption">{PRICE_SUFFIXES[period]}</Text>
          </Text>
        )}
      </View>
      {badgeText && (
        <Text variant="label" className="py-0.5 text-primary">
          {badgeText}
        </Text>
      )}
      {[quotaText, ...FEATURES_BY_TIER[tier]].map((featureText) => (
        <View key={featureText} className="flex-row items-center gap-[13px] pl-[3px]">
          <Icon icon={Check} size={16} color="success" />
          <Text className="flex-1 text-sm">{featureText}</Text>
        </View>
      ))}
    </Pressable>
  )
}
