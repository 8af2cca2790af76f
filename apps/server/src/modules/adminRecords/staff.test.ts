import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createSignedOutClient,
  createStaffClient,
  type TestClient,
} from '../../../test/clients';
import { createStore } from '../../../test/helpers/catalog';
import { getLatestCode } from '../../../test/helpers/controls';
import { createUser } from '../../../test/helpers/users';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { grantAdminRole } from './roles';

useTestServer();

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

function saveMember(id: string, access: object) {
  return admin.put(`/admin/staff/${id}`).send({ name: 'Jun Cruz', ...access });
}

it('promotes the shopper who has that mobile number', async () => {
  const shopper = await createUser({ authId: '+639185550101' });

  const response = await admin
    .post('/admin/staff')
    .send({ name: 'Jun Cruz', authId: '0918 555 0101', role: 'admin' });

  expect(response.body.id).toBe(shopper.id);
});

it('refuses to add a staff member twice', async () => {
  const response = await admin
    .post('/admin/staff')
    .send({ name: 'Jun Cruz', authId: admin.user.authId, role: 'admin' });

  expect(response.body.details.fields).toEqual({
    authId: 'This person is already on the staff list',
  });
});

it('requires a store for the staff role', async () => {
  const response = await saveMember(admin.user.id, { role: 'staff' });

  expect(response.body.details.fields).toEqual({ storeId: 'Choose the store where they work' });
});

it('returns NOT_FOUND for a shopper', async () => {
  const shopper = await createUser();

  expect((await admin.get(`/admin/staff/${shopper.id}`)).body.code).toBe('NOT_FOUND');
});

describe('tokens', () => {
  let staff: TestClient;

  beforeEach(async () => {
    staff = await createStaffClient((await createStore()).id);
  });

  it('revokes them when the role changes', async () => {
    await saveMember(staff.user.id, { role: 'admin' });

    expect((await staff.get('/me')).status).toBe(401);
  });

  it('revokes them when the store changes', async () => {
    await saveMember(staff.user.id, { role: 'staff', storeId: (await createStore()).id });

    expect((await staff.get('/me')).status).toBe(401);
  });

  it('revokes them when the member is removed', async () => {
    await admin.delete(`/admin/staff/${staff.user.id}`);

    expect((await staff.get('/me')).status).toBe(401);
  });

  it('keeps them when only the name changes', async () => {
    await saveMember(staff.user.id, { role: 'staff', storeId: staff.user.storeId });

    expect((await staff.get('/me')).body.name).toBe('Jun Cruz');
  });
});

describe('the last admin', () => {
  it('cannot be removed', async () => {
    expect((await admin.delete(`/admin/staff/${admin.user.id}`)).body.code).toBe('LAST_ADMIN');
  });

  it('cannot become staff', async () => {
    const response = await saveMember(admin.user.id, {
      role: 'staff',
      storeId: (await createStore()).id,
    });

    expect(response.body.code).toBe('LAST_ADMIN');
  });

  it('remains when five admins remove themselves at once', async () => {
    const admins = [admin, ...(await Promise.all(Array.from({ length: 4 }, createAdminClient)))];

    const responses = await Promise.all(
      admins.map(client => client.delete(`/admin/staff/${client.user.id}`)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 409]);
  });
});

it('lets the recipient of grantAdminRole sign in as an admin', async () => {
  const { db, clock } = getTestContext();
  const recipient = 'ana@example.com';
  await grantAdminRole(db, recipient, clock.now());
  const client = createSignedOutClient();
  await client.post('/auth/code').send({ recipient });

  const response = await client
    .post('/auth/verify')
    .send({ recipient, code: getLatestCode(recipient) });

  expect(response.body.user.role).toBe('admin');
});
