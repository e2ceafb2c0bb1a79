import { useServerConfig } from '../../hooks/Sync/useServerConfig.js';
import { Banner } from '../ui/index.js';

/** Says that this server sends no mail, if so, and what follows from that. */
export function MailNotice({ so }) {
  const { known, mail } = useServerConfig();
  if (!known || mail) return null;
  return (
    <Banner tone="warning" title="No mail goes out" message={`This server has no mail service (SMTP) set. ${so}`} />
  );
}
