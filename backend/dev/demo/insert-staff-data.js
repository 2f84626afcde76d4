import { buildUnclaimedProperty } from '../../src/imports/build-unclaimed-property';
import { TEST_LOGIN_NAMES } from '../test-logins';
import { CLAIMS, REPORTS } from './data/moderation';
import { readTable } from './read-table';
import { getMonthStart, getTimeHoursAgo } from './relative-dates';

async function insertUnclaimedProperties(writer, staff) {
  await writer.queryRows('SELECT begin_user_write($1)', [staff.id]);
  for (const row of readTable('unclaimed-properties')) {
    const [property] = await writer.queryRows(
      'SELECT property_id AS id FROM insert_unclaimed_properties($1)',
      [JSON.stringify([buildUnclaimedProperty(row).record])],
    );
    writer.propertyByTitle.set(row.title, property);
  }
}

async function insertClaims(writer) {
  for (const [index, { propertyTitle, claimantName, note }] of CLAIMS.entries()) {
    const propertyId = writer.propertyByTitle.get(propertyTitle).id;
    await writer.insertRow('claims', {
      propertyId,
      claimantId: writer.userByName.get(claimantName).id,
      note,
      submittedAt: getTimeHoursAgo(40 - index * 15),
    });
    await writer.queryRows("UPDATE properties SET claim_status = 'pending' WHERE id = $1", [
      propertyId,
    ]);
  }
}

async function insertReports(writer) {
  for (const { reporterName, cohostKey, propertyTitle, ...columns } of REPORTS) {
    const target = writer.cohostByKey.get(cohostKey) ?? writer.propertyByTitle.get(propertyTitle);
    await writer.insertRow('reports', {
      ...columns,
      reporterId: writer.userByName.get(reporterName).id,
      targetId: target.id,
      submittedAt: getTimeHoursAgo(12),
    });
  }
}

async function setTownStatistics(writer) {
  for (const { townId, listingCount, avgDailyRate, occupancyPct } of readTable('town-statistics')) {
    await writer.queryRows(
      `UPDATE towns
       SET listing_count = $2, avg_daily_rate = $3, occupancy_pct = $4, stats_as_of = $5,
           stats_source = 'Sample figures'
       WHERE id = $1`,
      [townId, listingCount, avgDailyRate, occupancyPct, getMonthStart(-1)],
    );
  }
}

export async function insertStaffData(writer) {
  const staff = await writer.findOrCreateUser(TEST_LOGIN_NAMES.get('staff'), {
    roles: ['owner'],
    isStaff: true,
  });
  await insertUnclaimedProperties(writer, staff);
  await insertClaims(writer);
  await insertReports(writer);
  await setTownStatistics(writer);
}
