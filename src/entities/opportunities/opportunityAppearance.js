export const OPPORTUNITY_APPEARANCE = { icon: 'trending-up-outline', tone: 'accent' };

export const STAGE_TONES = {
  lead: 'info',
  qualified: 'warning',
  proposal: 'accent',
  won: 'success',
  lost: 'neutral',
};

export const APPROVAL_TONES = { in_workflow: 'info', approved: 'success', rejected: 'danger' };
