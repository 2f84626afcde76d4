// Generated from openapi/openapi.json by `npm run api:generate`.

export const CostInput = {
  "REVENUE": "revenue",
  "MONTHLY_HOURS": "monthly_hours"
};

export const County = {
  "MONROE": "Monroe",
  "CARBON": "Carbon",
  "PIKE": "Pike",
  "WAYNE": "Wayne"
};

export const DecisionAction = {
  "APPROVED": "approved",
  "REJECTED": "rejected",
  "INSURANCE_VERIFIED": "insurance_verified",
  "INSURANCE_UNVERIFIED": "insurance_unverified",
  "RATINGS_VERIFIED": "ratings_verified",
  "RATINGS_UNVERIFIED": "ratings_unverified",
  "SUSPENDED": "suspended",
  "REINSTATED": "reinstated",
  "REMOVED": "removed",
  "SEARCH_PAUSED": "search_paused",
  "WARNED": "warned",
  "PROPERTY_EDITED": "property_edited",
  "PROPERTY_DELETED": "property_deleted"
};

export const DecisionStatus = {
  "APPROVED": "approved",
  "REJECTED": "rejected"
};

export const DecisionSubjectType = {
  "PROFILE": "profile",
  "CLAIM": "claim",
  "REVIEW": "review",
  "REPORT": "report",
  "PROPERTY": "property"
};

export const ErrorCode = {
  "ACCESS_DENIED": "ACCESS_DENIED",
  "DATABASE_UNAVAILABLE": "DATABASE_UNAVAILABLE",
  "IDEMPOTENCY_KEY_INVALID": "IDEMPOTENCY_KEY_INVALID",
  "INTERNAL_ERROR": "INTERNAL_ERROR",
  "INVALID_INPUT": "INVALID_INPUT",
  "INVALID_STATUS_TRANSITION": "INVALID_STATUS_TRANSITION",
  "NOT_FOUND": "NOT_FOUND",
  "PAYLOAD_TOO_LARGE": "PAYLOAD_TOO_LARGE",
  "RATE_LIMITED": "RATE_LIMITED",
  "SELF_ACTION": "SELF_ACTION",
  "SESSION_REQUIRED": "SESSION_REQUIRED",
  "TEXT_HAS_CONTACT_DETAILS": "TEXT_HAS_CONTACT_DETAILS",
  "IDENTITY_EMAIL_UNVERIFIED": "IDENTITY_EMAIL_UNVERIFIED",
  "IDENTITY_TOKEN_INVALID": "IDENTITY_TOKEN_INVALID",
  "IDENTITY_PROVIDER_UNAVAILABLE": "IDENTITY_PROVIDER_UNAVAILABLE",
  "MAIL_UNAVAILABLE": "MAIL_UNAVAILABLE",
  "SIGN_IN_CODE_EXPIRED": "SIGN_IN_CODE_EXPIRED",
  "SIGN_IN_CODE_INCORRECT": "SIGN_IN_CODE_INCORRECT",
  "ADDRESS_INCOMPLETE": "ADDRESS_INCOMPLETE",
  "ADDRESS_OUTSIDE_REGION": "ADDRESS_OUTSIDE_REGION",
  "BRIEF_IDENTIFIES_OWNER": "BRIEF_IDENTIFIES_OWNER",
  "CLAIM_ALREADY_PENDING": "CLAIM_ALREADY_PENDING",
  "COUNTY_CONFIRMATION_REQUIRED": "COUNTY_CONFIRMATION_REQUIRED",
  "PROPERTY_INCOMPLETE": "PROPERTY_INCOMPLETE",
  "PROPERTY_NOT_SEEKING": "PROPERTY_NOT_SEEKING",
  "IMAGE_INVALID": "IMAGE_INVALID",
  "PHOTO_LIMIT_REACHED": "PHOTO_LIMIT_REACHED",
  "STORAGE_UNAVAILABLE": "STORAGE_UNAVAILABLE",
  "COHOST_NOT_APPROVED": "COHOST_NOT_APPROVED",
  "LEAD_CLOSED": "LEAD_CLOSED",
  "PITCH_ALREADY_OPEN": "PITCH_ALREADY_OPEN",
  "PITCH_DECLINED": "PITCH_DECLINED",
  "PITCH_NOT_A_LEAD": "PITCH_NOT_A_LEAD",
  "PROFILE_INCOMPLETE": "PROFILE_INCOMPLETE",
  "COHOST_HIDDEN": "COHOST_HIDDEN",
  "COHOST_UNAVAILABLE": "COHOST_UNAVAILABLE",
  "CONVERSATION_READ_ONLY": "CONVERSATION_READ_ONLY",
  "REVIEW_ALREADY_EXISTS": "REVIEW_ALREADY_EXISTS",
  "REVIEW_NOT_ELIGIBLE": "REVIEW_NOT_ELIGIBLE",
  "ALREADY_DECIDED": "ALREADY_DECIDED",
  "CSV_INVALID": "CSV_INVALID",
  "VERSION_CONFLICT": "VERSION_CONFLICT"
};

export const FeeModel = {
  "PERCENT": "percent",
  "FLAT": "flat",
  "HOURLY": "hourly"
};

export const IdentityProvider = {
  "APPLE": "apple",
  "GOOGLE": "google"
};

export const ImportAction = {
  "CREATE": "create",
  "UPDATE": "update",
  "SKIP": "skip"
};

export const InsuranceStatus = {
  "NONE": "none",
  "REPORTED": "reported",
  "VERIFIED": "verified"
};

export const LeadStage = {
  "NEW": "new",
  "PITCHED": "pitched",
  "IN_TALKS": "in_talks",
  "WON": "won",
  "LOST": "lost"
};

export const LocationPrecision = {
  "TOWN": "town",
  "COUNTY": "county"
};

export const MessageKind = {
  "TEXT": "text",
  "PITCH": "pitch",
  "QUOTE_REQUEST": "quote_request"
};

export const ModeratedProfileField = {
  "BUSINESS_NAME": "business_name",
  "ABOUT": "about",
  "LOGO": "logo",
  "SPECIALTIES": "specialties",
  "PORTFOLIO": "portfolio",
  "REFERENCES": "references"
};

export const ModerationStatus = {
  "PENDING": "pending",
  "APPROVED": "approved",
  "REJECTED": "rejected"
};

export const NotificationKind = {
  "REMINDER": "reminder",
  "LEAD": "lead",
  "PITCH": "pitch",
  "QUOTE_REQUEST": "quote_request",
  "MESSAGE": "message",
  "DECISION": "decision"
};

export const PhotoSize = {
  "FULL": "full",
  "THUMBNAIL": "thumbnail"
};

export const PitchAction = {
  "READ": "read",
  "DECLINED": "declined",
  "ACCEPTED": "accepted",
  "WITHDRAWN": "withdrawn"
};

export const PitchStatus = {
  "SENT": "sent",
  "READ": "read",
  "DECLINED": "declined",
  "ACCEPTED": "accepted",
  "WITHDRAWN": "withdrawn",
  "CLOSED": "closed"
};

export const ProfileBannerState = {
  "DRAFT": "draft",
  "PENDING": "pending",
  "APPROVED": "approved",
  "REJECTED": "rejected",
  "SUSPENDED": "suspended",
  "CHANGES_IN_REVIEW": "changes_in_review",
  "CHANGES_REJECTED": "changes_rejected"
};

export const ProfileStatus = {
  "DRAFT": "draft",
  "PENDING": "pending",
  "APPROVED": "approved",
  "REJECTED": "rejected",
  "SUSPENDED": "suspended"
};

export const PropertyAction = {
  "PUBLISH": "publish",
  "PAUSE": "pause",
  "RESUME": "resume",
  "CLOSE": "close",
  "REOPEN": "reopen"
};

export const PropertyClaimStatus = {
  "NONE": "none",
  "PENDING": "pending",
  "APPROVED": "approved",
  "REJECTED": "rejected"
};

export const PropertyStatus = {
  "DRAFT": "draft",
  "SEEKING": "seeking",
  "PAUSED": "paused",
  "MATCHED": "matched",
  "CLOSED": "closed"
};

export const PropertyTier = {
  "STANDARD": "standard",
  "PREMIUM": "premium",
  "LUXURY": "luxury"
};

export const ReportAction = {
  "WARN": "warn",
  "REMOVE_REVIEW": "remove_review",
  "PAUSE_SEARCH": "pause_search",
  "SUSPEND_COHOST": "suspend_cohost"
};

export const ReportCategory = {
  "SPAM": "spam",
  "SCAM": "scam",
  "HARASSMENT": "harassment",
  "MISLEADING": "misleading",
  "PRIVACY": "privacy",
  "OTHER": "other"
};

export const ReportTargetType = {
  "PROFILE": "profile",
  "CARD": "card",
  "REVIEW": "review",
  "CONVERSATION": "conversation"
};

export const ReviewRelationship = {
  "SPOKE": "spoke",
  "WORKED": "worked"
};

export const Role = {
  "OWNER": "owner",
  "COHOST": "cohost"
};

export const Service = {
  "CLEANING": "cleaning",
  "GUEST_COMMS": "guest_comms",
  "LISTING": "listing",
  "PRICING": "pricing",
  "MAINTENANCE": "maintenance",
  "RESTOCK": "restock"
};
