import {z} from 'zod';
import {roleSchema} from '../access/permissions';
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
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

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
  | {kind: 'accountDeactivated'};

export type CodeRequestResult =
  | {isSuccess: true; maskedEmail: string; resendAfterSeconds: number}
  | {isSuccess: false; failure: CodeFailure};

export type CodeVerificationResult =
  | {isSuccess: true; customToken: string}
  | {isSuccess: false; failure: CodeFailure};

export function maskEmail(email: string): string {
  return `${email.slice(0, 1)}•••${email.slice(email.lastIndexOf('@'))}`;
}
