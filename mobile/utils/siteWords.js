/** What a search for a site looks in. */
export const siteText = ({ name, reference, client, address }) =>
  [name, reference, client, address].filter(Boolean).join(' ');

/** The line under a site's name. */
export const siteCaption = ({ reference, client, address }) => [reference, client, address].filter(Boolean).join(' · ');
