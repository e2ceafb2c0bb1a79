import { OrganisationsCard } from '../../components/Organisation/OrganisationsCard.js';
import { PhoneCard } from '../../components/Device/PhoneCard.js';
import { AccountCard } from '../../components/Settings/AccountCard.js';
import { LeaveCard } from '../../components/Settings/LeaveCard.js';
import { NotificationsCard, UnitsCard } from '../../components/Settings/PreferenceCards.js';
import { WeeklyMailCard } from '../../components/Site/WeeklyMailCard.js';
import { Screen } from '../../components/ui/index.js';

export function SettingsScreen() {
  return (
    <Screen>
      <UnitsCard />
      <NotificationsCard />
      <WeeklyMailCard />
      <OrganisationsCard />
      <AccountCard />
      <PhoneCard />
      <LeaveCard />
    </Screen>
  );
}
