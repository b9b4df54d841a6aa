export const DETAIL_SCREENS = { org: 'Org', sponsor: 'Sponsor', campaign: 'Campaign' } as const;
export const EDITOR_SCREENS = { org: 'OrgEditor', sponsor: 'SponsorEditor' } as const;
export const CONSOLE_SCREENS = { org: 'OrgConsole', sponsor: 'SponsorConsole' } as const;
