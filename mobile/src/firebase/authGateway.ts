import {
  sessionClaimsSchema,
  type Credentials,
  type Language,
} from '@servitakt/domain';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import type {Unsubscribe} from '@app/device/device';
import {getErrorKind, limitDuration} from './requestError';

export interface Session {
  userId: string;
  tenantId: string;
  sessionVersion: number;
}

export class AuthGateway {
  constructor(
    private readonly auth: Auth,
    /** Checks passwords. On `auth`, a password sign-in would replace the session and its claims. */
    private readonly passwordCheckAuth: Auth,
  ) {}

  async signInWithPassword({email, password}: Credentials): Promise<void> {
    await limitDuration(signInWithEmailAndPassword(this.auth, email, password));
  }

  async createAccount({email, password}: Credentials): Promise<void> {
    await limitDuration(
      createUserWithEmailAndPassword(this.auth, email, password),
    );
  }

  async signInWithToken(customToken: string): Promise<Session> {
    const {user} = await limitDuration(
      signInWithCustomToken(this.auth, customToken),
    );
    const {tenantId, sessionVersion} = sessionClaimsSchema.parse(
      (await user.getIdTokenResult()).claims,
    );
    return {userId: user.uid, tenantId, sessionVersion};
  }

  /** Returns a token that proves the password to the server, and leaves the session as it is. */
  async fetchPasswordIdToken({email, password}: Credentials): Promise<string> {
    const {user} = await limitDuration(
      signInWithEmailAndPassword(this.passwordCheckAuth, email, password),
    );
    const idToken = await user.getIdToken();
    await signOut(this.passwordCheckAuth);
    return idToken;
  }

  /** Also resolves for an unknown `email`, so that the form does not reveal who has an account. */
  async requestPasswordReset(email: string, language: Language): Promise<void> {
    this.auth.languageCode = language;
    try {
      await limitDuration(sendPasswordResetEmail(this.auth, email));
    } catch (error) {
      if (getErrorKind(error) !== 'wrongCredentials') throw error;
    }
  }

  signOut(): Promise<void> {
    return signOut(this.auth);
  }

  watchUserId(listener: (userId: string | null) => void): Unsubscribe {
    return onAuthStateChanged(this.auth, user => listener(user?.uid ?? null));
  }
}
