import { z } from 'zod';
import { athleteLabelSchema } from './athlete-label';
import { loadKgSchema } from './load';
import { repEditSchema } from './report';

const FREE_REANALYSIS_WINDOW_MS = 24 * 60 * 60 * 1000;

export function isReanalysisFree(latestReportCreatedAt: Date, now: Date): boolean {
  return now.getTime() - latestReportCreatedAt.getTime() <= FREE_REANALYSIS_WINDOW_MS;
}

export const sessionStatusSchema = z.enum([
  'pending_upload',
  'uploading',
  'queued',
  'analyzing',
  'done',
  'failed',
]);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

/** The fields of the latest report, edits applied, that lists and charts need. */
export const reportSummarySchema = z.object({
  createdAt: z.iso.datetime(),
  avgScore: z.number(),
  validCount: z.int(),
  noRepCount: z.int(),
  attemptCount: z.int(),
  holdSec: z.number().nullable(),
  improvements: z.array(z.object({ checkId: z.string(), title: z.string() })),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const sessionSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  exerciseId: z.string(),
  athleteLabel: z.string().nullable(),
  recordedAt: z.iso.datetime(),
  loadKg: z.number().nullable(),
  videoKey: z.string(),
  /** 0 until the server has probed a video whose duration the client could not read. */
  durationSec: z.number(),
  status: sessionStatusSchema,
  /** Fraction of the running analysis that is complete. */
  progress: z.number(),
  /** Version of the latest report; 0 if there is none. */
  analysisVersion: z.int(),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  /** The set whose "Next set" action created this one. */
  previousSessionId: z.uuid().nullable(),
  repEdits: z.array(repEditSchema),
  summary: reportSummarySchema.nullable(),
  /** Increases with every change except `progress`; a client ignores a lower revision than it has. */
  revision: z.int(),
});
export type Session = z.infer<typeof sessionSchema>;

const exerciseIdSchema = z.string().regex(/^[a-z0-9-]{1,100}$/);

export const createSessionBodySchema = z.object({
  exerciseId: exerciseIdSchema,
  recordedAt: z.iso.datetime({ offset: true }),
  durationSec: z.number().min(0).default(0),
  athleteLabel: athleteLabelSchema.nullable().default(null),
  loadKg: loadKgSchema.nullable().default(null),
  previousSessionId: z.uuid().nullable().default(null),
});
export type CreateSessionBody = z.infer<typeof createSessionBodySchema>;

export const updateSessionBodySchema = z
  .object({ athleteLabel: athleteLabelSchema.nullable(), loadKg: loadKgSchema.nullable() })
  .partial();
export type UpdateSessionBody = z.infer<typeof updateSessionBodySchema>;

const fractionSchema = z.number().min(0).max(1);

export const reanalyzeBodySchema = z.object({
  exerciseId: exerciseIdSchema.optional(),
  /** Selects the person at this normalized position and time. */
  athletePoint: z.object({ x: fractionSchema, y: fractionSchema, ms: z.number().min(0) }).optional(),
});
export type ReanalyzeBody = z.infer<typeof reanalyzeBodySchema>;

export const repEditsBodySchema = z.object({ repEdits: z.array(repEditSchema).max(500) });

export const uploadUrlBodySchema = z.object({ sizeBytes: z.int().min(0) });

/** `url` is relative to the API's origin. */
export const signedUrlSchema = z.object({ url: z.string(), expiresAt: z.iso.datetime() });
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export const sessionListQuerySchema = z.object({
  exerciseId: exerciseIdSchema.optional(),
  athleteLabel: athleteLabelSchema.optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export const sessionPageSchema = z.object({
  sessions: z.array(sessionSchema),
  nextCursor: z.string().nullable(),
});

export const sessionChangesQuerySchema = z.object({
  sinceRevision: z.coerce.number().int().min(0).default(0),
});
export const sessionChangesSchema = z.object({
  sessions: z.array(sessionSchema),
  deletedSessionIds: z.array(z.uuid()),
  /** The next request's `sinceRevision`. */
  revision: z.int(),
  hasMore: z.boolean(),
});
export type SessionChanges = z.infer<typeof sessionChangesSchema>;

export const progressQuerySchema = z.object({
  exerciseId: exerciseIdSchema,
  athleteLabel: athleteLabelSchema.optional(),
});
export const progressSeriesSchema = z.object({
  points: z.array(
    z.object({
      sessionId: z.uuid(),
      recordedAt: z.iso.datetime(),
      avgScore: z.number(),
      loadKg: z.number().nullable(),
    }),
  ),
});
export type ProgressSeries = z.infer<typeof progressSeriesSchema>;

export const exportQuerySchema = z.object({ format: z.enum(['csv', 'json']) });
export type ExportFormat = z.infer<typeof exportQuerySchema>['format'];

/** The `data` payload of a push notification. */
export const notificationDataSchema = z.object({ sessionId: z.uuid() });
