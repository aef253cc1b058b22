import {MINUTE_MS} from '@servitakt/domain';
import type {CallableRequest} from 'firebase-functions/https';
import {getPasswordSession} from './session';

const passwordRequest = {
  auth: {
    uid: 'user',
    token: {
      email: 'Tina@Systemhaus.example',
      auth_time: 0,
      firebase: {sign_in_provider: 'password'},
    },
  },
} as CallableRequest;

test('a password sign-in can be completed for 60 minutes', () => {
  expect(getPasswordSession(passwordRequest, 60 * MINUTE_MS)).toEqual({
    userId: 'user',
    authEmail: 'tina@systemhaus.example',
  });
});

test('an older password sign-in is refused', () => {
  expect(() => getPasswordSession(passwordRequest, 60 * MINUTE_MS + 1)).toThrow(
    expect.objectContaining({code: 'unauthenticated'}) as Error,
  );
});
