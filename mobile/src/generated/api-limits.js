// Generated from openapi/openapi.json by `npm run api:generate`.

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

export const ResolveAddressLimits = {
  "addressLine": {
    "minLength": 1,
    "maxLength": 200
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
