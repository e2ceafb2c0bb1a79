import { links } from '../data/links.js';

export const LINK_PATHS = { view: '/view', contribute: '/contribute' };

export const linkPath = ({ kind, token }) => `${LINK_PATHS[kind]}/${token}`;

export const presentLink = ({ config }, link) => ({
  ...links.toWire(link),
  url: config.publicUrl + linkPath(link),
});
