import { createContext } from 'react'

/** A multiple of the default text size. */
export type MaxTextScale = 1.25 | 1.5 | 2

/** Limits the user's text size in a subtree that cannot scroll, such as a toolbar. */
export const MaxTextScaleContext = createContext<MaxTextScale | undefined>(undefined)
