import { LeadStage } from '../../src/generated/api-enums';
import { api, launchApp } from '../support/appHarness';
import { buildCohostSummary, buildCohostUser } from '../support/fixtures';
import { buildPitch } from './leadFixtures';

/** Answers the lead, card and pitch routes from `leads`, and applies writes to them. */
function serveLeads(leads) {
  const listInStage = (stage) => leads.filter((lead) => !stage || lead.stage === stage);
  const findLead = (text) => leads.find((lead) => text.endsWith(lead.propertyId));
  const respondWithCopy = (route, handler) =>
    api.respond(route, (request) => JSON.parse(JSON.stringify(handler(request))));
  const countStages = () =>
    Object.fromEntries(Object.values(LeadStage).map((stage) => [stage, listInStage(stage).length]));

  respondWithCopy('GET /leads', ({ params }) => ({
    items: listInStage(params.stage),
    nextCursor: null,
    stageCounts: { all: leads.length, ...countStages() },
  }));
  respondWithCopy('GET /leads/reminders', () => ({
    items: leads.filter((lead) => lead.remindAt),
    nextCursor: null,
  }));
  respondWithCopy('GET /leads/{propertyId}', ({ path }) => findLead(path));
  respondWithCopy('PATCH /leads/{propertyId}', ({ path, body }) =>
    Object.assign(findLead(path), body),
  );
  respondWithCopy('GET /property-cards/{propertyId}', ({ path }) => findLead(path).card);
  respondWithCopy('POST /pitches', ({ body }) => {
    const openPitch = buildPitch(body);
    const { conversationId } = openPitch;
    Object.assign(findLead(body.propertyId), {
      stage: 'pitched',
      canPitch: false,
      openPitch,
      conversationId,
    });
    return openPitch;
  });
}

export function launchWithLeads(leads, { path = '/leads', profile } = {}) {
  serveLeads(leads);
  api.respond('GET /cohosts/{id}', buildCohostSummary(profile));
  return launchApp({ user: buildCohostUser(), path });
}
