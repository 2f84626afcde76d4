import { createStaff } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';

export const REASON = 'This does not meet our guidelines.';

export const createStaffClient = async (staff) => createApiClient(staff ?? (await createStaff()));

export async function getAsStaff(path, query) {
  const client = await createStaffClient();
  const response = await client.get(`/staff/${path}`).query(query).expect(200);
  return response.body;
}

export async function postAsStaff(path, { staff, ...body } = {}) {
  const client = await createStaffClient(staff);
  return client.post(`/staff/${path}`).send(body);
}

export const approveItem = (queue, { id, version }, overrides) =>
  postAsStaff(`${queue}/${id}/decision`, { status: 'approved', version, ...overrides });

export const rejectItem = (queue, item, overrides) =>
  approveItem(queue, item, { status: 'rejected', reason: REASON, ...overrides });

export const listNotifications = (account) =>
  queryAsAdmin('SELECT title, body, path FROM notifications WHERE user_id = $1', [account.userId]);

export async function findRow(tableName, id) {
  const [row] = await queryAsAdmin(`SELECT * FROM ${tableName} WHERE id = $1`, [id]);
  return row;
}
