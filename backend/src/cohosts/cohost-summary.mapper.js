import { Dependencies, Injectable } from '@nestjs/common';
import { PhotoUrlsService } from '../photos/photo-urls.service';

/** The columns that CohostSummaryMapper reads, from `cohost_directory AS cohost`. */
export const COHOST_SUMMARY_COLUMNS = `
  cohost.id, cohost.business_name, cohost.logo_photo_id, cohost.experience_years, cohost.town_ids,
  cohost.services, cohost.fee_model, cohost.fee_value, cohost.specialties, cohost.capacity_current,
  cohost.capacity_max, cohost.insurance_status, cohost.verified, cohost.rating_avg,
  cohost.rating_count, cohost.public_rating_avg, cohost.public_rating_count,
  cohost.public_rating_url, cohost.median_reply_minutes`;

const toPublicRating = (row) =>
  row.publicRatingAvg === null
    ? null
    : { average: row.publicRatingAvg, count: row.publicRatingCount, url: row.publicRatingUrl };

@Injectable()
@Dependencies(PhotoUrlsService)
export class CohostSummaryMapper {
  constructor(photoUrlsService) {
    this.photoUrlsService = photoUrlsService;
  }

  toLogoUrl(logoPhotoId) {
    return logoPhotoId && this.photoUrlsService.createPublicPhoto(logoPhotoId).thumbnailUrl;
  }

  toSummary(row) {
    return {
      id: row.id,
      businessName: row.businessName,
      logoUrl: this.toLogoUrl(row.logoPhotoId),
      experienceYears: row.experienceYears,
      townIds: row.townIds,
      services: row.services,
      feeModel: row.feeModel,
      feeValue: row.feeValue,
      specialties: row.specialties,
      capacityCurrent: row.capacityCurrent,
      capacityMax: row.capacityMax,
      insuranceStatus: row.insuranceStatus,
      verified: row.verified,
      ratingAvg: row.ratingAvg,
      ratingCount: row.ratingCount,
      publicRating: toPublicRating(row),
      medianReplyMinutes: row.medianReplyMinutes,
    };
  }
}
