export const OPPORTUNITY_APPEARANCE = { icon: 'trending-up-outline', tone: 'accent' };

export const STAGE_TONES = {
  lead: 'info',
  qualified: 'warning',
  proposal: 'accent',
  won: 'success',
  lost: 'neutral',
};

/** The colour role of each stage's bar. */
export const STAGE_CHART_COLORS = {
  lead: 'info',
  qualified: 'focus',
  proposal: 'accent',
  won: 'success',
  lost: 'muted',
};

export const APPROVAL_TONES = { in_workflow: 'info', approved: 'success', rejected: 'danger' };
