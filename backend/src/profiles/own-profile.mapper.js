import { Dependencies, Injectable } from '@nestjs/common';
import { CohostSummaryMapper } from '../cohosts/cohost-summary.mapper';
import { toPortfolio } from '../cohosts/portfolio.mapper';
import { ProfileStatus } from '../common/enums';
import { extendObject } from '../common/extend-object';
import { PhotoUrlsService } from '../photos/photo-urls.service';
import { ProfileBannerState } from './dto/own-profile.dto';

/** The columns that OwnProfileMapper reads, from `cohost_profiles AS profile`. */
export const OWN_PROFILE_COLUMNS = `
  profile.id, profile.user_id, profile.status, profile.reject_reason, profile.version,
  profile.submitted_at,
  profile.business_name, profile.about, profile.logo_photo_id, profile.experience_years,
  profile.town_ids, profile.services, profile.fee_model, profile.fee_value,
  profile.capacity_current, profile.capacity_max, profile.specialties, profile.portfolio,
  profile.public_rating_avg, profile.public_rating_count, profile.public_rating_url,
  profile.verified, profile.rating_avg, profile.rating_count, profile.median_reply_minutes,
  profile.insurance_photo_id, profile.insurance_expires_on, profile.client_references,
  get_insurance_status(profile) AS insurance_status,
  ARRAY(SELECT field FROM list_missing_profile_fields(profile)) AS missing_fields`;

const SUBMITTABLE_STATUSES = [ProfileStatus.DRAFT, ProfileStatus.REJECTED];

function getBannerState({ status, submittedAt, rejectReason }) {
  if (status !== ProfileStatus.APPROVED) {
    return status;
  }
  if (submittedAt) {
    return ProfileBannerState.CHANGES_IN_REVIEW;
  }
  return rejectReason ? ProfileBannerState.CHANGES_REJECTED : ProfileBannerState.APPROVED;
}

@Injectable()
@Dependencies(CohostSummaryMapper, PhotoUrlsService)
export class OwnProfileMapper {
  constructor(cohostSummaryMapper, photoUrlsService) {
    this.cohostSummaryMapper = cohostSummaryMapper;
    this.photoUrlsService = photoUrlsService;
  }

  toOwnProfile(row, viewerId) {
    const createPhoto = (photoId) => this.photoUrlsService.createSignedPhoto(photoId, viewerId);
    return extendObject(this.cohostSummaryMapper.toSummary(row), {
      userId: row.userId,
      status: row.status,
      bannerState: getBannerState(row),
      rejectReason: row.rejectReason,
      missingFields: row.missingFields,
      canSubmit: SUBMITTABLE_STATUSES.includes(row.status) && row.missingFields.length === 0,
      version: row.version,
      submittedAt: row.submittedAt,
      about: row.about,
      logoPhotoId: row.logoPhotoId,
      logoUrl: row.logoPhotoId && createPhoto(row.logoPhotoId).thumbnailUrl,
      portfolio: toPortfolio(row.portfolio, createPhoto),
      insurance: row.insurancePhotoId && {
        photoId: row.insurancePhotoId,
        photoUrl: createPhoto(row.insurancePhotoId).url,
        expiresOn: row.insuranceExpiresOn,
      },
      references: row.clientReferences,
    });
  }
}
