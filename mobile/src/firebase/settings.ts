import {z} from 'zod';

const firebaseSettingsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  appId: z.string().optional(),
  /** Each of these replaces Google's address of one service. */
  authUrl: z.string().optional(),
  firestoreHost: z.string().optional(),
  functionsUrl: z.string().optional(),
});
export type FirebaseSettings = z.infer<typeof firebaseSettingsSchema>;

export function parseFirebaseSettings(settings: unknown): FirebaseSettings {
  const result = firebaseSettingsSchema.safeParse(settings);
  if (!result.success) {
    throw new Error(
      `extra.firebase is invalid; set the variables of .env.example: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
