import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core'
import type { EndReason, SessionState } from '@smidge/core/api/coaching'
import type { StorePlatform } from '@smidge/core/api/purchases'
import type { CueId, TipKind } from '@smidge/core/coaching/cue'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import type { ProductId } from '@smidge/core/entitlement/products'

const WITH_TIME_ZONE = { withTimezone: true }
const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** Sessions used in one monthly period. Each installation, account and purchase owns a counter. */
export const usageCounters = pgTable('usage_counters', {
  id: uuid('id').primaryKey().defaultRandom(),
  anchorAt: timestamp('anchor_at', WITH_TIME_ZONE).notNull(),
  periodStartAt: timestamp('period_start_at', WITH_TIME_ZONE).notNull(),
  usedCount: integer('used_count').notNull().default(0),
  /** Refunds granted on the app's report alone, after the server had sent a tip. */
  unverifiedRefundCount: integer('unverified_refund_count').notNull().default(0),
})

export const installations = pgTable('installations', {
  id: uuid('id').primaryKey().defaultRandom(),
  secretHash: text('secret_hash').notNull().unique(),
  usageCounterId: uuid('usage_counter_id')
    .notNull()
    .unique()
    .references(() => usageCounters.id),
})

export const accounts = pgTable(
  'accounts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').unique(),
    /** Set on anonymous accounts only, so an installation id never resolves to an e-mail account. */
    installationId: uuid('installation_id')
      .unique()
      .references(() => installations.id),
    usageCounterId: uuid('usage_counter_id')
      .notNull()
      .unique()
      .references(() => usageCounters.id),
    createdAt: timestamp('created_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    check(
      'accounts_single_identity',
      sql`num_nonnulls(${table.email}, ${table.installationId}) = 1`
    ),
  ]
)

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text('email_hash').notNull(),
    codeHash: text('code_hash').notNull(),
    requesterHash: text('requester_hash'),
    expiresAt: timestamp('expires_at', WITH_TIME_ZONE).notNull(),
    /** The SMTP server has not confirmed the mail, which may still arrive. */
    isUnconfirmed: boolean('is_unconfirmed').notNull().default(false),
    /** The `requesterHash` of each failed attempt. */
    failedRequesterHashes: text('failed_requester_hashes').array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.codeHash] })]
)

/** The token families that have signed out. A row is kept until its last token has expired. */
export const revokedTokens = pgTable(
  'revoked_tokens',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tokenFamilyId: uuid('token_family_id').notNull(),
    expiresAt: timestamp('expires_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.tokenFamilyId] })]
)

/** One store subscription across its renewals and plan changes. It outlives its accounts. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    platform: text('platform').$type<StorePlatform>().notNull(),
    currentTransactionId: text('current_transaction_id').notNull(),
    productId: text('product_id').$type<ProductId>().notNull(),
    /** The product that replaces `productId` at the next renewal. */
    scheduledProductId: text('scheduled_product_id').$type<ProductId>(),
    isTrial: boolean('is_trial').notNull(),
    expiresAt: timestamp('expires_at', WITH_TIME_ZONE).notNull(),
    checkedAt: timestamp('checked_at', WITH_TIME_ZONE).notNull(),
    nextCheckAt: timestamp('next_check_at', WITH_TIME_ZONE),
    usageCounterId: uuid('usage_counter_id')
      .notNull()
      .unique()
      .references(() => usageCounters.id),
  },
  (table) => [index('purchases_next_check_at_index').on(table.nextCheckAt)]
)

/** Every store identifier of a purchase. Google Play issues a new one on each plan change. */
export const purchaseTransactions = pgTable(
  'purchase_transactions',
  {
    platform: text('platform').$type<StorePlatform>().notNull(),
    transactionId: text('transaction_id').notNull(),
    purchaseId: uuid('purchase_id')
      .notNull()
      .references(() => purchases.id),
  },
  (table) => [primaryKey({ columns: [table.platform, table.transactionId] })]
)

/** The devices whose store account owns a purchase, as shown by its receipt. */
export const devicePurchases = pgTable(
  'device_purchases',
  {
    /** An installation id, or the token family id of a caller that has no installation. */
    deviceId: uuid('device_id').notNull(),
    purchaseId: uuid('purchase_id')
      .notNull()
      .references(() => purchases.id),
    /** Set while the device's store does not list the purchase. */
    withdrawnAt: timestamp('withdrawn_at', WITH_TIME_ZONE),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.purchaseId] })]
)

/** The e-mail account that has a purchase on all of its devices. */
export const accountPurchases = pgTable(
  'account_purchases',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    purchaseId: uuid('purchase_id')
      .notNull()
      .references(() => purchases.id),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.purchaseId] }),
    index('account_purchases_purchase_id_index').on(table.purchaseId),
  ]
)

export const coachingSessions = pgTable(
  'coaching_sessions',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    startedAt: timestamp('started_at', WITH_TIME_ZONE).notNull(),
    endedAt: timestamp('ended_at', WITH_TIME_ZONE),
    sceneType: text('scene_type').$type<SceneType>(),
    tipsGiven: integer('tips_given').notNull().default(0),
    state: text('state').$type<SessionState>().notNull().default('active'),
    /** The app's report. Null if the session is active or only the server has ended it. */
    endReason: text('end_reason').$type<EndReason>(),
    hasAnalysisFailure: boolean('has_analysis_failure').notNull().default(false),
    isRefunded: boolean('is_refunded').notNull().default(false),
    chargedCounterIds: uuid('charged_counter_ids').array().notNull(),
  },
  (table) => [
    index('coaching_sessions_user_id_index').on(table.userId),
    index('coaching_sessions_started_at_index').on(table.startedAt),
    uniqueIndex('coaching_sessions_active_user_id_index')
      .on(table.userId)
      .where(sql`${table.state} = 'active'`),
  ]
)

export const coachTips = pgTable(
  'coach_tips',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => coachingSessions.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<TipKind>().notNull(),
    cueId: text('cue_id').$type<CueId>().notNull(),
    text: varchar('text', { length: 120 }).notNull(),
    /** The time of the reply that carried the tip. The app does not report playback. */
    spokenAt: timestamp('spoken_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('coach_tips_session_id_index').on(table.sessionId)]
)

export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    body: text('body').notNull(),
    replyEmail: text('reply_email').notNull(),
    tier: text('tier').$type<Tier>().notNull(),
    attachmentBytes: bytea('attachment_bytes'),
    attachmentFileName: text('attachment_file_name'),
    sentAt: timestamp('sent_at', WITH_TIME_ZONE).notNull(),
    /** `sent` once the SMTP server has accepted the e-mail to staff. */
    status: text('status').$type<'queued' | 'sent'>().notNull().default('queued'),
  },
  (table) => [
    index('support_messages_user_id_index').on(table.userId),
    index('support_messages_reply_email_index').on(table.replyEmail),
  ]
)

/** rate-limiter-flexible inserts positionally, so the column order is fixed. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
})

export type UsageCounter = typeof usageCounters.$inferSelect
export type Account = typeof accounts.$inferSelect
export type SignInCode = typeof signInCodes.$inferSelect
export type Purchase = typeof purchases.$inferSelect
export type CoachingSession = typeof coachingSessions.$inferSelect
export type SupportMessage = typeof supportMessages.$inferSelect
