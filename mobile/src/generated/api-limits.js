// Generated from openapi/openapi.json by `npm run api:generate`.

export const UpdateUserLimits = {
  "displayName": {
    "minLength": 1,
    "maxLength": 80
  },
  "roles": {
    "minItems": 1
  }
};
