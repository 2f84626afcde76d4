/** The web version signs in by e-mail only. */
export const platformSignIn = { isAvailable: false };
