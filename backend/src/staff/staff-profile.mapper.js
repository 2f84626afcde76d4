import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { InsuranceStatus, ProfileStatus } from '../common/enums';
import { extendObject } from '../common/extend-object';
import { PhotoUrlsService } from '../photos/photo-urls.service';
import { OWN_PROFILE_COLUMNS, OwnProfileMapper } from '../profiles/own-profile.mapper';
import { selectAccountSummary, selectCanDecide } from './staff-subqueries';

/** The columns that StaffProfileMapper reads, from `cohost_profiles AS profile`. */
export const STAFF_PROFILE_COLUMNS = `${OWN_PROFILE_COLUMNS},
  profile.live_business_name, profile.live_about, profile.live_logo_photo_id,
  profile.live_specialties, profile.live_portfolio, profile.live_references, profile.listed_at,
  profile.has_unreviewed_credentials,
  project_public_references(profile.client_references) AS public_references,
  ${selectAccountSummary('profile.user_id')} AS account,
  ${selectCanDecide('profile', 'profile.id')} AS can_decide`;

const toTextEntry = (text) => ({ text });
const toPhotoEntry = (photoId) => ({ photoId });
const toPortfolioEntry = ({ photoId, title, note }) => ({
  photoId,
  text: note ? `${title}\n${note}` : title,
});
const toReferenceEntry = ({ relation, contactShared }) => ({
  text: contactShared ? `${relation} (contact shared)` : relation,
});

/** Each element is `[field, live value, working value, toEntry]`. */
const listModeratedFields = (row) => [
  ['business_name', row.liveBusinessName, row.businessName, toTextEntry],
  ['about', row.liveAbout, row.about, toTextEntry],
  ['logo', row.liveLogoPhotoId, row.logoPhotoId, toPhotoEntry],
  ['specialties', row.liveSpecialties, row.specialties, toTextEntry],
  ['portfolio', row.livePortfolio, row.portfolio, toPortfolioEntry],
  ['references', row.liveReferences, row.publicReferences, toReferenceEntry],
];

@Injectable()
@Dependencies(OwnProfileMapper, PhotoUrlsService)
export class StaffProfileMapper {
  constructor(ownProfileMapper, photoUrlsService) {
    this.ownProfileMapper = ownProfileMapper;
    this.photoUrlsService = photoUrlsService;
  }

  toStaffProfile(row, viewerId) {
    return extendObject(this.ownProfileMapper.toOwnProfile(row, viewerId), {
      account: row.account,
      changes: row.listedAt ? this.listChanges(row, viewerId) : [],
      hasUnreviewedCredentials: row.hasUnreviewedCredentials,
      canDecide: row.canDecide && row.submittedAt !== null,
      canVerifyRatings: row.canDecide,
      canVerifyInsurance: row.canDecide && row.insuranceStatus !== InsuranceStatus.NONE,
      canSuspend: row.canDecide && row.status === ProfileStatus.APPROVED,
      canReinstate: row.canDecide && row.status === ProfileStatus.SUSPENDED,
    });
  }

  listChanges(row, viewerId) {
    const toEntryDto = ({ text = null, photoId = null }) => ({
      text,
      photo: photoId && this.photoUrlsService.createSignedPhoto(photoId, viewerId),
    });
    const toEntries = (value, toEntry) => [value ?? []].flat().map(toEntry).map(toEntryDto);
    return listModeratedFields(row)
      .filter(([, before, after]) => !isDeepStrictEqual(before, after))
      .map(([field, before, after, toEntry]) => ({
        field,
        before: toEntries(before, toEntry),
        after: toEntries(after, toEntry),
      }));
  }
}
