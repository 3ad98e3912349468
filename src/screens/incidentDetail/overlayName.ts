export type OverlayName =
  | 'menu'
  | 'switchPeriod'
  | 'nextPeriod'
  | 'editPeriod'
  | 'deletePeriod'
  | 'deleteIncident'
  | 'sharePackage';
