/**
 * Stands for everyone who deleted their account, in what other people keep. It has a hyphen and no
 * contact's prefix, so it is nobody's id.
 */
export const FORMER_MEMBER_ID = 'former-member';
