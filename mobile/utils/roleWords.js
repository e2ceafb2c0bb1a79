const ROLE_WORDS = {
  member: { label: 'Member', grants: 'A member sees everything, and adds readings, photos and replies.' },
  engineer: {
    label: 'Engineer',
    grants: 'An engineer takes readings, and also manages gauges, sensors, alerts, approvals and reports.',
  },
  admin: { label: 'Admin', grants: 'An admin owns every site, and manages the staff, links and outsiders.' },
};

export const roleOptions = (roles) => roles.map((value) => ({ value, label: ROLE_WORDS[value].label }));

export const whatRoleGrants = (role) => ROLE_WORDS[role].grants;
