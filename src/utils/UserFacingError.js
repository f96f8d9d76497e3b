/** An expected refusal whose `message` is written for the user and is displayed unchanged. */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}
