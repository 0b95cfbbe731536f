import type { Settings } from './platform/settings';

/** The settings that Secret Manager holds. The others come from `functions/.env`. */
export const SECRETS = ['SMTP_URL', 'HASH_KEY', 'ASSISTANT_KEY'] satisfies (keyof Settings)[];
