import { randomUUID } from 'node:crypto';
import { drawLogo } from './artwork/logos';
import { drawExteriorScene, drawInsuranceCertificate, drawRoomScene } from './artwork/scenes';
import { PENDING_PROFILE_CHANGES } from './data/moderation';
import { readTable, splitList } from './read-table';
import { getMonthStart, getTimeDaysAgo, getTimeHoursAgo } from './relative-dates';

const PORTFOLIO_ITEMS = readTable('portfolio');
const DESCRIPTIONS = readTable('cohost-descriptions');
const REFERENCES = [
  { name: 'Laura Finch', relation: 'Current client', contact: 'laura.finch@example.com' },
  { name: 'Ben Okoro', relation: 'Past client', contact: 'ben.okoro@example.com' },
];

function buildPortfolio(cohostIndex, queuePhoto) {
  return [0, 1, 2].map((offset) => {
    const item = PORTFOLIO_ITEMS[(cohostIndex * 3 + offset) % PORTFOLIO_ITEMS.length];
    const svg = item.room ? drawRoomScene(item) : drawExteriorScene(item);
    return { photoId: queuePhoto(svg), title: item.title, note: item.note };
  });
}

const buildApprovalColumns = (content) => ({
  listedAt: getTimeDaysAgo(400),
  liveBusinessName: content.businessName,
  liveAbout: content.about,
  liveLogoPhotoId: content.logoPhotoId,
  liveSpecialties: content.specialties,
  livePortfolio: content.portfolio,
  liveReferences: JSON.stringify(
    REFERENCES.map(({ relation }) => ({ relation, contactShared: true })),
  ),
});

async function insertCohost(writer, row, index) {
  const { key, personName, businessName, color, insurance, replyMinutes, ...columns } = row;
  const id = randomUUID();
  const queuePhoto = (svg) => writer.queuePhoto(svg, { cohostId: id });
  const user = await writer.findOrCreateUser(personName, { roles: ['cohost'] });
  const { about, specialties } = DESCRIPTIONS.find((description) => description.key === key);
  const content = {
    businessName,
    about,
    specialties: splitList(specialties),
    logoPhotoId: queuePhoto(drawLogo(key, color)),
    portfolio: JSON.stringify(row.experienceYears > 0 ? buildPortfolio(index, queuePhoto) : []),
    clientReferences: JSON.stringify(REFERENCES),
  };
  const isInStaffQueue = row.status === 'pending' || key in PENDING_PROFILE_CHANGES;
  const services = splitList(row.services);

  const profile = await writer.insertRow('cohost_profiles', {
    ...columns,
    ...content,
    ...PENDING_PROFILE_CHANGES[key],
    ...(row.status === 'approved' && buildApprovalColumns(content)),
    id,
    userId: user.id,
    services,
    townIds: splitList(row.townIds),
    publicRatingUrl: row.publicRatingAvg && `https://example.com/hosts/${key}`,
    insurancePhotoId: insurance && queuePhoto(drawInsuranceCertificate()),
    insuranceExpiresOn: insurance && getMonthStart(11),
    isInsuranceVerified: insurance === 'verified',
    submittedAt: isInStaffQueue ? getTimeHoursAgo(1 + (index % 3) * 23) : null,
  });
  return { ...profile, services, replyMinutes };
}

export async function insertCohosts(writer) {
  for (const [index, row] of readTable('cohosts').entries()) {
    writer.cohostByKey.set(row.key, await insertCohost(writer, row, index));
  }
}
