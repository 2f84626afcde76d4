import { Dependencies, Injectable } from '@nestjs/common';
import { PhotoUrlsService } from '../photos/photo-urls.service';

/** The columns that PropertyCardMapper reads, from `property_cards AS card`. */
export const CARD_COLUMNS = `
  card.property_id, card.is_private, card.is_seeking, card.published_at, card.bedrooms, card.baths,
  card.sleeps, card.tier, card.brief, card.services_needed, card.county, card.town_id,
  card.town_or_county, card.revenue_band, card.occupancy_band, card.title, card.listing_url,
  card.photo_ids, card.owner_name`;

@Injectable()
@Dependencies(PhotoUrlsService)
export class PropertyCardMapper {
  constructor(photoUrlsService) {
    this.photoUrlsService = photoUrlsService;
  }

  toCard(row, viewerId) {
    return {
      propertyId: row.propertyId,
      isPrivate: row.isPrivate,
      isSeeking: row.isSeeking,
      publishedAt: row.publishedAt,
      bedrooms: row.bedrooms,
      baths: row.baths,
      sleeps: row.sleeps,
      tier: row.tier,
      brief: row.brief,
      servicesNeeded: row.servicesNeeded,
      county: row.county,
      townId: row.townId,
      townOrCounty: row.townOrCounty,
      revenueBand: row.revenueBand,
      occupancyBand: row.occupancyBand,
      title: row.title,
      listingUrl: row.listingUrl,
      photos: row.photoIds.map((id) => this.photoUrlsService.createSignedPhoto(id, viewerId)),
      ownerName: row.ownerName,
    };
  }

  toListCard(row, viewerId) {
    return this.toCard({ ...row, photoIds: row.photoIds.slice(0, 1) }, viewerId);
  }
}
