export const DISCLAIMER =
  'The content is a reference aid based on standard ICS guidance and does not replace agency ' +
  "plans, SOPs, training or the Incident Commander's direction.";

export const SHORT_DISCLAIMER =
  "Reference aid. Does not replace agency plans, SOPs, training or the Incident Commander's " +
  'direction.';

/** Printed at the foot of every page. */
export const FOOTER_TEXT = `${SHORT_DISCLAIMER} Not an official ICS form.`;
