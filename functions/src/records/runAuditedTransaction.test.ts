import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {GrpcStatus} from 'firebase-admin/firestore';

/** Returns a transaction body whose first attempt fails with INVALID_ARGUMENT and `message`. */
function failOnce(message: string) {
  const error = Object.assign(new Error(message), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

test('a transaction that the server has closed is repeated', async () => {
  const tenant = await TestTenant.create();

  const result = tenant.changeRecords(
    failOnce('Transaction is invalid or closed.'),
  );

  await expect(result).resolves.toBe('committed');
});

test('a malformed request is not repeated', async () => {
  const tenant = await TestTenant.create();

  const result = tenant.changeRecords(failOnce('Request is too large.'));

  await expect(result).rejects.toThrow('too large');
});
