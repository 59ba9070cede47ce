import { z } from 'zod';
import { cameraViewSchema } from './exercise';
import { pointSchema, timedPointSchema } from './pose';

export const MAX_REPORT_ITEM_COUNT = 5;

const scoreSchema = z.int().min(0).max(100);

export const verdictSchema = z.enum(['valid', 'no_rep', 'attempt']);
export type Verdict = z.infer<typeof verdictSchema>;

export const cueCategorySchema = z.enum(['posture', 'range', 'tempo', 'control']);
export type CueCategory = z.infer<typeof cueCategorySchema>;

/** Geometry to draw on the frame at a measurement's `atMs`, in normalized coordinates. */
export const proofShapeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('line'),
    role: z.enum(['measured', 'reference']),
    from: pointSchema,
    to: pointSchema,
  }),
  z.object({ kind: z.literal('angle'), from: pointSchema, vertex: pointSchema, to: pointSchema }),
]);
export type ProofShape = z.infer<typeof proofShapeSchema>;

/** `percent` is relative to a body length or range that the measurement's `summary` names. */
export const measurementUnitSchema = z.enum(['deg', 'percent', 'sec']);
export type MeasurementUnit = z.infer<typeof measurementUnitSchema>;

const measurementSchema = z.object({
  /** Short user-facing name, such as "Depth". */
  label: z.string(),
  /** `close` counts as met. `unseen` means that the view or an occlusion prevented the measurement. */
  result: z.enum(['met', 'close', 'missed', 'unseen']),
  measured: z.number().nullable(),
  comparison: z.enum(['at_least', 'at_most']),
  required: z.number(),
  unit: measurementUnitSchema,
  /** Time of the deciding frame. */
  atMs: z.number(),
  /** One user-facing sentence with the margin; for `unseen`, how to film it. */
  summary: z.string(),
  proof: z.array(proofShapeSchema),
});
export type Measurement = z.infer<typeof measurementSchema>;
export type CheckResult = Measurement['result'];

/** A standard's measurement. Standards decide the verdict. */
export const standardCheckSchema = measurementSchema.extend({ standard: z.string() });
export type StandardCheck = z.infer<typeof standardCheckSchema>;

/** A fault's measurement: `missed` means that the fault is present. Faults affect only score and cues. */
export const faultCheckSchema = measurementSchema.extend({ fault: z.string() });

export const phaseSchema = z.object({ name: z.string(), startMs: z.int(), endMs: z.int() });
export type Phase = z.infer<typeof phaseSchema>;

export const scorePartsSchema = z.object({
  range: scoreSchema,
  postureStability: scoreSchema,
  tempoConsistency: scoreSchema,
  control: scoreSchema,
});
export type ScoreParts = z.infer<typeof scorePartsSchema>;

export const repSchema = z.object({
  /** 1-based; unchanged when another rep is struck. */
  index: z.int().min(1),
  startMs: z.int(),
  endMs: z.int(),
  /** Time farthest from the start position; the catch in Olympic lifts. */
  turnMs: z.int(),
  score: scoreSchema,
  verdict: verdictSchema,
  eccentricSec: z.number(),
  concentricSec: z.number(),
  /** Range of the key measure from the start position; 1 means that the standard is just met. */
  rangeMetric: z.number(),
  cues: z.array(z.string()),
  parts: scorePartsSchema,
  phases: z.array(phaseSchema),
  checks: z.array(standardCheckSchema),
  faultChecks: z.array(faultCheckSchema),
  /** Progress through the rep: 0 at the start position, about 1 at the standard. */
  signal: z.array(z.object({ ms: z.number(), value: z.number() })),
  barPath: z.array(timedPointSchema).nullable(),
  /** Mean concentric speed divided by that of the set's fastest rep; null for holds and attempts. */
  relativeSpeed: z.number().nullable(),
  /** Set if the user edited the rep. `verdict` and `score` then hold the edited values. */
  edit: z
    .object({ struck: z.boolean(), machineVerdict: verdictSchema, machineScore: scoreSchema })
    .nullable(),
});
export type Rep = z.infer<typeof repSchema>;

/** A user's override. It is keyed by the rep's `turnMs`, so it applies to later report versions too. */
export const repEditSchema = z.object({
  turnMs: z.int().min(0),
  verdict: z.enum([...verdictSchema.options, 'struck']),
});
export type RepEdit = z.infer<typeof repEditSchema>;

export function isEditOfRep({ turnMs }: RepEdit, rep: Pick<Rep, 'startMs' | 'endMs'>): boolean {
  return rep.startMs <= turnMs && turnMs < rep.endMs;
}

/** A re-analysis can merge two edited reps into one; the later edit then applies. */
export function findRepEdit(repEdits: RepEdit[], rep: Pick<Rep, 'startMs' | 'endMs'>): RepEdit | undefined {
  return repEdits.findLast((edit) => isEditOfRep(edit, rep));
}

export const reportItemSchema = z.object({
  priority: z.int().min(1),
  title: z.string().min(1),
  detail: z.string().min(1),
  cue: z.string().min(1),
  category: cueCategorySchema,
  /** Id of the standard or fault; stable across sets. */
  checkId: z.string(),
  repIndexes: z.array(z.int()),
  /** The deciding frame of the worst rep; null for strengths. */
  evidence: z.object({ repIndex: z.int(), atMs: z.number() }).nullable(),
});
export type ReportItem = z.infer<typeof reportItemSchema>;

export const feedbackSchema = z.object({
  strengths: z.array(reportItemSchema).max(MAX_REPORT_ITEM_COUNT),
  improvements: z.array(reportItemSchema).max(MAX_REPORT_ITEM_COUNT),
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** The coach's output: a report without ids or dates. Struck reps stay in `reps` and count nowhere else. */
export const analysisSchema = feedbackSchema.extend({
  analyzerVersion: z.int(),
  exerciseId: z.string(),
  avgScore: z.number(),
  validCount: z.int(),
  noRepCount: z.int(),
  attemptCount: z.int(),
  bestRepIndex: z.int().nullable(),
  /** First rep of a lasting drop in score. */
  formFadeRepIndex: z.int().nullable(),
  view: cameraViewSchema,
  holdSec: z.number().nullable(),
  cadencePerMin: z.number().nullable(),
  /** User-facing notes on standards that were not checked, and how to film them. */
  notices: z.array(z.string()),
  reps: z.array(repSchema),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** Whether the previous set's top improvement got better in this set. */
export const followUpSchema = z.object({
  checkId: z.string(),
  outcome: z.enum(['fixed', 'better', 'same', 'worse', 'unseen']),
  text: z.string(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const reportSchema = analysisSchema.extend({
  id: z.uuid(),
  sessionId: z.uuid(),
  version: z.int().min(1),
  createdAt: z.iso.datetime(),
  followUp: followUpSchema.nullable(),
  reps: z.array(repSchema.extend({ id: z.string(), reportId: z.uuid() })),
});
export type Report = z.infer<typeof reportSchema>;
