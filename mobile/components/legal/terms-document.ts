import { SESSION_DURATION_MS } from '@smidge/core/coaching/limits'
import { MONTHLY_QUOTA_BY_TIER } from '@smidge/core/entitlement/entitlement'
import { TRIAL_DURATION_DAYS } from '@smidge/core/entitlement/products'
import type { LegalDocument } from './legal-screen'

const { free, premium, elite } = MONTHLY_QUOTA_BY_TIER

export const TERMS_DOCUMENT: LegalDocument = {
  title: 'Terms',
  headline: 'The short version.',
  summaryPoints: [
    'The photos you take belong to you.',
    `The camera is free, with ${free} coaching sessions a month.`,
    'Paid plans renew until you cancel them in your app store.',
  ],
  sections: [
    {
      heading: 'Your photos',
      paragraphs: [
        'We claim no rights to your photos, with or without a filter. If you send one to support, we use it only to help you.',
        'We hold no copy of your gallery. Removing Smidge removes the photos that are only in the app, so share or save the ones you want to keep.',
      ],
    },
    {
      heading: 'Coaching sessions',
      paragraphs: [
        `Each month you get ${free} sessions for free, ${premium} with Premium or ${elite} with Elite. Settings shows when they reset. Unused sessions don’t carry over.`,
        `A session needs a connection and counts when it starts. It ends after ${SESSION_DURATION_MS / 1_000} seconds, or when you take a photo, stop it or leave the camera. If it fails before the first tip, you get it back.`,
        'Tips are automatic and can be wrong, and coaching may sometimes be unavailable.',
      ],
    },
    {
      heading: 'Paid plans',
      paragraphs: [
        'Premium and Elite are monthly or annual subscriptions, sold by the App Store or Google Play at the price shown before you buy. Both include every filter and saving to your photo library, starting right away.',
        'A plan renews automatically. To avoid the next charge, cancel at least 24 hours before it renews, using Manage subscription in Settings. Deleting your account or the app doesn’t cancel it. The store handles refunds.',
        'When a plan ends, your photos stay viewable and shareable, filters included.',
      ],
    },
    {
      heading: 'Free trial',
      paragraphs: [
        `Your first annual Elite plan starts with ${TRIAL_DURATION_DAYS} free days, if the store finds you eligible. It then becomes a paid year unless you cancel at least 24 hours before the trial ends.`,
      ],
    },
    {
      heading: 'Using Smidge with care',
      paragraphs: [
        'Smidge can’t see what’s around you. Look before you follow a tip to move, especially near traffic, water or a drop.',
        'Respect the people you photograph and the law where you are. Don’t try to overload the service or get around its limits.',
      ],
    },
  ],
}
