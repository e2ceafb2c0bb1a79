import { PlanFormScreen } from '../../screens/Plan/PlanFormScreen.js';
import { PlanPinsScreen } from '../../screens/Plan/PlanPinsScreen.js';
import { PlansScreen } from '../../screens/Plan/PlansScreen.js';

export const plansScreens = [
  { name: 'Plans', component: PlansScreen, title: 'Plans', path: 'sites/:siteId/plans' },
  { name: 'PlanPins', component: PlanPinsScreen, title: 'Place pins', path: 'sites/:siteId/pins' },
  {
    name: 'PlanForm',
    component: PlanFormScreen,
    path: 'sites/:siteId/plan-form/:planId?',
    options: ({ route }) => ({ title: route.params.planId ? 'Edit plan' : 'New plan' }),
  },
];
