import {z} from 'zod';
import {idSchema} from '../records/fields';

const personShape = {userId: idSchema, name: z.string()};

/** The three terms are unweighted and lie in 0..1. */
const candidateScoreSchema = z.object({
  ...personShape,
  skillMatch: z.number(),
  freeCapacity: z.number(),
  availability: z.number(),
  score: z.number(),
  openMinutes: z.number(),
  capacityMinutes: z.number(),
  openTicketCount: z.number().int(),
});
export type CandidateScore = z.infer<typeof candidateScoreSchema>;

const exclusionSchema = z.object({
  ...personShape,
  reason: z.enum(['otherDepartment', 'noCapacity', 'noMatchingSkill']),
});
export type DispatchExclusion = z.infer<typeof exclusionSchema>;

export const dispatchDecisionSchema = z.object({
  requiredSkills: z.array(z.string()),
  /** The factor that the ticket's priority applies to each score. */
  priorityFactor: z.number(),
  /** Best first, so the first is the assignee. Empty if nobody is eligible. */
  candidates: z.array(candidateScoreSchema),
  exclusions: z.array(exclusionSchema),
});
export type DispatchDecision = z.infer<typeof dispatchDecisionSchema>;
