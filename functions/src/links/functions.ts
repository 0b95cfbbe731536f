import { getLink } from '@overto/domain/links/getLink';
import { updateLink } from '@overto/domain/links/updateLink';
import { callable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { answerLink } from './answerLink';
import { viewLink } from './viewLink';

export const linkFunctions: Feature = getServer => ({
  getLink: callable(getServer, getLink, (server, _, request) => viewLink(server, request)),
  updateLink: callable(getServer, updateLink, (server, _, request) => answerLink(server, request)),
});
