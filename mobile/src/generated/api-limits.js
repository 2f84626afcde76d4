// Generated from openapi/openapi.json by `npm run api:generate`.

export const ClientReferenceLimits = {
  "name": {
    "maxLength": 80
  },
  "relation": {
    "minLength": 1,
    "maxLength": 80
  },
  "contact": {
    "maxLength": 254
  }
};

export const CreateClaimLimits = {
  "note": {
    "minLength": 1,
    "maxLength": 2000
  }
};

export const CreatePitchLimits = {
  "body": {
    "minLength": 1,
    "maxLength": 4000
  },
  "services": {
    "minItems": 1
  },
  "feeValue": {
    "minimum": 0.01,
    "maximum": 100000
  },
  "setupFee": {
    "minimum": 0,
    "maximum": 100000
  },
  "noticeDays": {
    "minimum": 0,
    "maximum": 365
  },
  "estimatedMonthlyHours": {
    "minimum": 0.5,
    "maximum": 744
  }
};

export const CreatePrivateCopyLimits = {
  "brief": {
    "maxLength": 2000
  },
  "hiddenCohostIds": {
    "maxItems": 500
  }
};

export const CreatePropertyLimits = {
  "title": {
    "minLength": 1,
    "maxLength": 100
  },
  "addressLine": {
    "minLength": 1,
    "maxLength": 200
  },
  "lat": {
    "minimum": 40.5,
    "maximum": 42.2
  },
  "lng": {
    "minimum": -76.3,
    "maximum": -74.5
  },
  "bedrooms": {
    "minimum": 0,
    "maximum": 50
  },
  "baths": {
    "minimum": 0,
    "maximum": 50
  },
  "sleeps": {
    "minimum": 1,
    "maximum": 100
  },
  "listingUrl": {
    "maxLength": 2000
  },
  "brief": {
    "maxLength": 2000
  },
  "revenue12m": {
    "minimum": 0,
    "maximum": 10000000
  },
  "occupancyPct": {
    "minimum": 0,
    "maximum": 100
  },
  "hiddenCohostIds": {
    "maxItems": 500
  }
};

export const CreateQuoteRequestLimits = {
  "note": {
    "maxLength": 4000
  }
};

export const CreateReportLimits = {
  "note": {
    "maxLength": 2000
  }
};

export const CreateReviewLimits = {
  "rating": {
    "minimum": 1,
    "maximum": 5
  },
  "text": {
    "minLength": 20,
    "maxLength": 2000
  }
};

export const CreateUnclaimedPropertyLimits = {
  "title": {
    "minLength": 1,
    "maxLength": 100
  },
  "addressLine": {
    "minLength": 1,
    "maxLength": 200
  },
  "bedrooms": {
    "minimum": 0,
    "maximum": 50
  },
  "baths": {
    "minimum": 0,
    "maximum": 50
  },
  "sleeps": {
    "minimum": 1,
    "maximum": 100
  },
  "listingUrl": {
    "maxLength": 2000
  }
};

export const DecisionLimits = {
  "version": {
    "minimum": 1,
    "maximum": 2147483647
  },
  "reason": {
    "maxLength": 500
  }
};

export const ImportResultLimits = {
  "errors": {
    "maxItems": 100
  },
  "previewRows": {
    "maxItems": 100
  }
};

export const MarkNotificationsReadLimits = {
  "path": {
    "minLength": 1,
    "maxLength": 200
  }
};

export const PlatformSignInLimits = {
  "identityToken": {
    "minLength": 1,
    "maxLength": 8000
  },
  "nonce": {
    "minLength": 1,
    "maxLength": 256
  },
  "displayName": {
    "maxLength": 80
  }
};

export const ProfileDecisionLimits = {
  "version": {
    "minimum": 1,
    "maximum": 2147483647
  },
  "reason": {
    "maxLength": 500
  }
};

export const PublicRatingLimits = {
  "average": {
    "minimum": 1,
    "maximum": 5
  },
  "count": {
    "minimum": 1,
    "maximum": 100000
  },
  "url": {
    "maxLength": 2000
  }
};

export const RegisterPushTokenLimits = {
  "token": {
    "minLength": 1,
    "maxLength": 512
  }
};

export const ReinstatementLimits = {
  "reason": {
    "maxLength": 500
  }
};

export const ReorderPropertyPhotosLimits = {
  "photoIds": {
    "maxItems": 20
  }
};

export const ReportDecisionLimits = {
  "version": {
    "minimum": 1,
    "maximum": 2147483647
  },
  "reason": {
    "maxLength": 500
  }
};

export const ReportLimits = {
  "note": {
    "maxLength": 2000
  }
};

export const RequestSignInCodeLimits = {
  "email": {
    "maxLength": 254
  }
};

export const ResolveAddressLimits = {
  "addressLine": {
    "minLength": 1,
    "maxLength": 200
  }
};

export const SendMessageLimits = {
  "clientId": {
    "minLength": 1,
    "maxLength": 128
  },
  "body": {
    "minLength": 1,
    "maxLength": 4000
  }
};

export const StaffReportLimits = {
  "note": {
    "maxLength": 2000
  }
};

export const SuspensionLimits = {
  "reason": {
    "minLength": 1,
    "maxLength": 500
  }
};

export const UpdatePortfolioItemLimits = {
  "title": {
    "minLength": 1,
    "maxLength": 80
  },
  "note": {
    "maxLength": 300
  }
};

export const UpdateProfileLimits = {
  "businessName": {
    "maxLength": 60
  },
  "about": {
    "maxLength": 1000
  },
  "experienceYears": {
    "minimum": 0,
    "maximum": 70
  },
  "townIds": {
    "maxLength": 60,
    "maxItems": 200
  },
  "feeValue": {
    "minimum": 0.01,
    "maximum": 100000
  },
  "capacityCurrent": {
    "minimum": 0,
    "maximum": 1000
  },
  "capacityMax": {
    "minimum": 1,
    "maximum": 1000
  },
  "specialties": {
    "maxLength": 60,
    "minLength": 1,
    "maxItems": 12
  },
  "portfolio": {
    "maxItems": 12
  },
  "references": {
    "maxItems": 5
  }
};

export const UpdatePropertyLimits = {
  "title": {
    "minLength": 1,
    "maxLength": 100
  },
  "addressLine": {
    "minLength": 1,
    "maxLength": 200
  },
  "lat": {
    "minimum": 40.5,
    "maximum": 42.2
  },
  "lng": {
    "minimum": -76.3,
    "maximum": -74.5
  },
  "bedrooms": {
    "minimum": 0,
    "maximum": 50
  },
  "baths": {
    "minimum": 0,
    "maximum": 50
  },
  "sleeps": {
    "minimum": 1,
    "maximum": 100
  },
  "listingUrl": {
    "maxLength": 2000
  },
  "brief": {
    "maxLength": 2000
  },
  "revenue12m": {
    "minimum": 0,
    "maximum": 10000000
  },
  "occupancyPct": {
    "minimum": 0,
    "maximum": 100
  }
};

export const UpdatePropertyPrivacyLimits = {
  "hiddenCohostIds": {
    "maxItems": 500
  }
};

export const UpdateTownStatsLimits = {
  "listingCount": {
    "minimum": 0,
    "maximum": 99999
  },
  "avgDailyRate": {
    "minimum": 0,
    "maximum": 99999
  },
  "occupancyPct": {
    "minimum": 0,
    "maximum": 100
  },
  "statsSource": {
    "minLength": 1,
    "maxLength": 120
  }
};

export const UpdateUserLimits = {
  "displayName": {
    "minLength": 1,
    "maxLength": 80
  },
  "roles": {
    "minItems": 1
  }
};

export const VerificationLimits = {
  "version": {
    "minimum": 1,
    "maximum": 2147483647
  }
};

export const VerifySignInCodeLimits = {
  "email": {
    "maxLength": 254
  },
  "code": {
    "minLength": 6,
    "maxLength": 6
  }
};
