import { createApiClient } from '../support/api-client';

export async function listLeads(cohost, query) {
  const response = await createApiClient(cohost).get('/leads').query(query).expect(200);
  return response.body;
}

/** Returns the lead as the list shows it, or undefined. */
export async function findLead({ cohost, property }) {
  const { items } = await listLeads(cohost);
  return items.find((lead) => lead.propertyId === property.id);
}

export const updateLead = ({ cohost, property }, changes) =>
  createApiClient(cohost).patch(`/leads/${property.id}`).send(changes);

export const listPropertyIds = (page) => page.items.map((lead) => lead.propertyId);
