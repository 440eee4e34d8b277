import { SESSION_RETENTION_DAYS, SIGN_IN_CODE_LIFETIME_MINUTES } from '@smidge/core/api/auth'
import { MIN_FRAME_INTERVAL_MS } from '@smidge/core/coaching/limits'
import type { LegalDocument } from './legal-screen'

/** States the facts of docs/privacy.md for users. Change both together. */
export const PRIVACY_DOCUMENT: LegalDocument = {
  title: 'Privacy',
  headline: 'Your photos are yours.',
  summaryPoints: [
    'We only get a photo if you send one to support.',
    'Coaching looks at small preview frames and keeps none.',
    'Your voice is never uploaded.',
    'No ads, no tracking and no location.',
  ],
  sections: [
    {
      heading: 'Photos',
      paragraphs: [
        'Photos are stored on your phone, with no location data. Your phone’s own backup may include them.',
        'If you allow access to your photo library, Smidge uses it only to add its own photos, to check that they’re there, and to remove them when you ask.',
      ],
    },
    {
      heading: 'Coaching',
      paragraphs: [
        `During a coaching session, and at no other time, Smidge sends our server a small preview frame at most every ${MIN_FRAME_INTERVAL_MS / 1_000} seconds, with camera settings such as zoom and brightness. The server works out a tip and discards the frame.`,
        'It can tell where a face is and which way it’s turned. It doesn’t identify anyone.',
        `For ${SESSION_RETENTION_DAYS} days we keep when each session started, when and how it ended, the kind of scene (such as “pet”) and the tips the server gave.`,
      ],
    },
    {
      heading: 'Voice',
      paragraphs: [
        'Smidge listens for commands only after you tap the microphone button, and your phone works out the words itself. A Live Photo’s sound is stored with that photo. Neither is sent to us.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You don’t have to sign in. To count your sessions, Smidge makes a random ID for this install and an account with no name.',
        `If you sign in, we keep your e-mail address and use it for sign-in codes and support replies. A code is stored scrambled and stops working after ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        'Signing out ends this phone’s access to your account. If you’re offline, our server learns of it the next time Smidge connects.',
        'To prevent abuse, we count requests using a scrambled form of your network or e-mail address, for about a day at most.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'The App Store or Google Play takes the payment, so we never see your card. We check the receipt with the store, and keep its reference, your plan and its dates.',
        'A plan works on any phone that uses the store account you paid with. It also follows the first e-mail account that signs in with it. Restore purchases moves it to the account that’s signed in.',
      ],
    },
    {
      heading: 'Support messages',
      paragraphs: [
        'We keep your message and your reply address, and e-mail them to our support team with your account ID, your plan and any photo you add. Our server deletes the photo once that e-mail is sent.',
        'If you sign out before a message is sent, it stays hidden on this phone until you sign in again.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Delete account, in Settings, erases your e-mail address, your coaching history and every support message with that address, even one you sent while signed out. Removing the app doesn’t erase them.',
        'If you’re not signed in, it erases only this phone’s history and messages that belong to no account.',
        'Afterwards we still keep purchase records and this install’s session count, with no link to your address. E-mails that already reached our support team stay in their mailbox.',
      ],
    },
  ],
}
