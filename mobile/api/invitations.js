import { createClient } from './client.js';

export const invitationPath = (token) => `/invites/${encodeURIComponent(token)}`;

/** Needs no session, so that someone with no account yet sees what they are asked to join. */
export const readInvitation = (server, token) =>
  createClient({ server, network: {} }).call('GET', invitationPath(token));
