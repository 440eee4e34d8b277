import type { ProductId } from '@smidge/core/entitlement/products'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useIsOnline } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePlan } from '@/components/runtime/store-hooks'
import type { StoreProduct } from '@/lib/services/billing'

export interface StoreProducts {
  status: 'loading' | 'ready' | 'unreachable'
  findProduct(productId: ProductId): StoreProduct | undefined
  reloadProducts(): void
}

export function useStoreProducts(): StoreProducts {
  const { billing } = useRuntime().services
  const isOnline = useIsOnline()
  const currentProductId = usePlan().productId
  const { data, isError, refetch } = useQuery({
    // Trial eligibility changes with the plan, so no list is reused across plans or visits.
    queryKey: ['store-products', currentProductId],
    queryFn: () => billing.getProducts(),
    retry: false,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  const reachableStatus = data ? 'ready' : 'loading'
  return {
    status: isError || !isOnline ? 'unreachable' : reachableStatus,
    findProduct: (productId) => data?.find((product) => product.productId === productId),
    reloadProducts: () => void refetch(),
  }
}
