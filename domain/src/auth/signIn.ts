import {z} from 'zod';
import {roleSchema} from '../access/permissions';
import type {InvitationOffer} from '../organisation/invitation';
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
} from '../records/fields';
import {germanStateSchema} from '../tenants/tenant';

export const CODE_LENGTH = 6;
export const CODE_VALIDITY_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 10;

export const codeSchema = z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(256);

export const registrationSchema = z.object({
  companyName: nameSchema,
  state: germanStateSchema,
  userName: nameSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const codeRequestSchema = z.object({language: languageSchema});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  code: codeSchema,
  language: languageSchema,
  /** Used only if the account has no tenant yet. */
  registration: registrationSchema.nullable(),
  /** The person expects an invitation, so a missing one must not create a trial tenant. */
  isInvited: z.boolean().optional(),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const invitationAnswerSchema = z.object({
  code: codeSchema,
  invitationId: idSchema,
  isAccepted: z.boolean(),
});
export type InvitationAnswer = z.infer<typeof invitationAnswerSchema>;

export const passwordChangeSchema = z.object({
  /** The ID token of a sign-in with the current password. */
  passwordIdToken: z.string().min(1),
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export interface PasswordChangeResult {
  customToken: string;
}

/** The developer claims of the custom token. A password-only session has none. */
export const sessionClaimsSchema = z.object({
  tenantId: idSchema,
  role: roleSchema,
  departmentId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  sessionVersion: z.number().int(),
});
export type SessionClaims = z.infer<typeof sessionClaimsSchema>;

export type CodeFailure =
  | {kind: 'codeIncorrect'; remainingAttempts: number}
  | {kind: 'codeExpired'}
  | {kind: 'codeLocked'; retryAfterSeconds: number}
  | {kind: 'codeNotDelivered'}
  | {kind: 'accountDeactivated'}
  | {kind: 'invitationNotFound'}
  | {kind: 'invitationExpired'}
  /** The code is correct and stays valid for the answer. */
  | {kind: 'invitationUnanswered'; offers: InvitationOffer[]};

export type CodeRequestResult =
  | {isSuccess: true; maskedEmail: string; resendAfterSeconds: number}
  | {isSuccess: false; failure: CodeFailure};

export type CodeVerificationResult =
  | {isSuccess: true; customToken: string}
  | {isSuccess: false; failure: CodeFailure};

export type InvitationAnswerResult =
  /** `customToken` is null after declining. */
  | {isSuccess: true; customToken: string | null}
  | {isSuccess: false; failure: CodeFailure};

export function maskEmail(email: string): string {
  return `${email.slice(0, 1)}•••${email.slice(email.lastIndexOf('@'))}`;
}
