/** The text to show the user for any thrown value. */
export const getErrorReason = (error) => error?.reason ?? 'Something went wrong. Please try again.';
