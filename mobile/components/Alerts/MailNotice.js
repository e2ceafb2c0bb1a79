import { useServerConfig } from '../../hooks/useServerConfig.js';
import { Banner } from '../ui/index.js';

export function MailNotice() {
  const { known, mail } = useServerConfig();
  if (!known || mail) return null;
  return (
    <Banner
      tone="warning"
      title="No mail goes out"
      message="This server has no mail service (SMTP) set. Alerts show only in the app."
    />
  );
}
