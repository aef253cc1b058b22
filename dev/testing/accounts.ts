import {randomUUID} from 'node:crypto';
import type {Credentials, User} from '@servitakt/domain';
import {createDevDependencies} from '../functions/createDevDependencies';

export const TEST_PASSWORD = 'test-password-1';

export function generateEmail(): string {
  return `test-${randomUUID()}@systemhaus.example`;
}

/** Gives `user` an Auth account, so that they can sign in through the app. */
export async function createLogin({
  id,
  email,
}: Pick<User, 'id' | 'email'>): Promise<Credentials> {
  await createDevDependencies().auth.createUser({
    uid: id,
    email,
    password: TEST_PASSWORD,
  });
  return {email, password: TEST_PASSWORD};
}
