import { Dependencies, Injectable } from '@nestjs/common';
import { PhotoUrlsService } from '../photos/photo-urls.service';
import { findBriefWarning } from './brief/brief-check';
import { hasBeenPublished, listAvailableActions } from './property-status';

export const toPrivacySettings = (row) => ({
  isPrivate: row.isPrivate,
  locationPrecision: row.locationPrecision,
  hiddenCohostIds: row.hiddenCohosts.map((cohost) => cohost.id),
  isHiddenFromNewCohosts: row.isHiddenFromNewCohosts,
});

@Injectable()
@Dependencies(PhotoUrlsService)
export class PropertyMapper {
  constructor(photoUrlsService) {
    this.photoUrlsService = photoUrlsService;
  }

  toProperty(row, viewerId) {
    return {
      id: row.id,
      ownerName: row.ownerName,
      title: row.title,
      addressLine: row.addressLine,
      townId: row.townId,
      townName: row.townName,
      county: row.county,
      lat: row.lat,
      lng: row.lng,
      bedrooms: row.bedrooms,
      baths: row.baths,
      sleeps: row.sleeps,
      tier: row.tier,
      photos: row.photoIds.map((id) => this.photoUrlsService.createSignedPhoto(id, viewerId)),
      listingUrl: row.listingUrl,
      brief: row.brief,
      servicesNeeded: row.servicesNeeded,
      revenue12m: row.revenue12m,
      occupancyPct: row.occupancyPct,
      status: row.status,
      claimStatus: row.claimStatus,
      isPrivate: row.isPrivate,
      locationPrecision: row.locationPrecision,
      revealedToCohostId: row.revealedToCohostId,
      publishedAt: row.publishedAt,
      createdAt: row.createdAt,
      ...(row.hasManagementAccess && this.toManagementFields(row, viewerId)),
    };
  }

  toManagementFields(row, viewerId) {
    const isOwner = row.ownerId === viewerId;
    const toLabel = (cohost) => this.toCohostLabel(cohost, viewerId);
    return {
      ...toPrivacySettings(row),
      ownerId: row.ownerId,
      hiddenCohosts: row.hiddenCohosts.map(toLabel),
      revealedCohost: row.revealedCohost && toLabel(row.revealedCohost),
      revealConversationId: row.revealConversationId,
      pitchCount: row.pitchCount,
      newPitchCount: row.newPitchCount,
      latestPitchCohosts: row.latestPitchCohosts.map(toLabel),
      availableActions: isOwner ? listAvailableActions(row) : [],
      canCreatePrivateCopy: isOwner && hasBeenPublished(row),
      briefWarning: findBriefWarning(row),
    };
  }

  toCohostLabel({ logoPhotoId, ...label }, viewerId) {
    if (!logoPhotoId) {
      return { ...label, logoUrl: null };
    }
    const logo = label.isListed
      ? this.photoUrlsService.createPublicPhoto(logoPhotoId)
      : this.photoUrlsService.createSignedPhoto(logoPhotoId, viewerId);
    return { ...label, logoUrl: logo.thumbnailUrl };
  }
}
