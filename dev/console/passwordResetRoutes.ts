import {newPasswordSchema} from '@servitakt/domain';
import express, {Router} from 'express';
import {z} from 'zod';
import {LOOPBACK_HOST, PROJECT_ID} from '../environment/ports';

const oobCodesSchema = z.object({
  oobCodes: z.array(
    z.object({email: z.string(), oobCode: z.string(), requestType: z.string()}),
  ),
});

const resetSchema = z.object({
  oobCode: z.string(),
  newPassword: newPasswordSchema,
});

/** Stands in for Firebase's reset mail and its hosted page, neither of which the Auth emulator has. */
export function createPasswordResetRoutes(authPort: number): Router {
  async function requestAuthEmulator(
    path: string,
    init?: RequestInit,
  ): Promise<unknown> {
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${authPort}${path}`,
      init,
    );
    if (!response.ok) {
      throw new Error(
        `The Auth emulator answered status=${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }

  return Router()
    .get('/', async (_request, response) => {
      const {oobCodes} = oobCodesSchema.parse(
        await requestAuthEmulator(
          `/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
        ),
      );
      response.json(
        oobCodes.filter(({requestType}) => requestType === 'PASSWORD_RESET'),
      );
    })
    .post('/', express.json(), async (request, response) => {
      response.json(
        await requestAuthEmulator(
          '/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=demo',
          {
            method: 'POST',
            headers: {'Content-Type': 'application/json'},
            body: JSON.stringify(resetSchema.parse(request.body)),
          },
        ),
      );
    });
}
