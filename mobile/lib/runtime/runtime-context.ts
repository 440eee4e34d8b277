import { createRequiredContext } from '@/lib/create-required-context'
import type { Runtime } from './runtime'

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext')
