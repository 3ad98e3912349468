import type { WorksheetCode } from '../formModel/template';

/**
 * How each time box reads on the timeline. A key is a field id without its row number, or its
 * first part for all boxes of a section. A box without a phrase reads as its label.
 *
 * `{column}` is a value of the same row, or outside a table a field of the same section. `{label}`
 * is the box's label and `{row}` the row's. `[…]` is omitted when a value in it is blank. Elsewhere
 * a blank value reads as `{row}`.
 */
const PHRASES: Record<WorksheetCode, Record<string, string>> = {
  'CW-A': {
    'objectives.met': 'Objective met: {objective}',
    'resources.ordered': '{resource}[ ({identifier})] ordered',
    'resources.released': '{resource}[ ({identifier})] released',
    'actions.time': '{action}',
    notifications: '{label} notified',
    'closeout.briefed': 'Incoming commander[ {commandPassedTo}] briefed',
    'closeout.announced': 'Transfer of command[ to {commandPassedTo}] announced',
    'preparer.signed': 'All Hazards worksheet signed[ by {name}]',
  },
  'CW-F': {
    'strategy.parAfterChange': 'PAR after the change of strategy',
    clock: 'PAR at {label} on the incident clock',
    'search.primary': 'Primary search[ of {area}] completed[ by {unit}]',
    'search.secondary': 'Secondary search[ of {area}] completed[ by {unit}]',
    'benchmarks.waterSupply': 'Water supply established',
    'benchmarks.backupLine': 'Backup line in place',
    requests: '{label} requested',
    mayday: '{row}[ ({unit})]: {label}',
    'mayday.received': '{row} received[: {name}][, {unit}][, {location}][, {problem}]',
    'mayday.acknowledged': '{row}[ ({unit})] acknowledged',
    'mayday.located': '{row}[ ({unit})]: Member located',
    'mayday.removed': '{row}[ ({unit})]: Member brought out',
    'mayday.cleared': '{row}[ ({unit})] cleared',
    maydayActions: 'Mayday: {label}',
    'maydayActions.acknowledged': '{label}',
    maydayOutcome: 'Mayday: {label}',
    'maydayOutcome.located': 'Mayday: Member located',
    'maydayOutcome.removed': 'Mayday: Member brought out',
    'maydayOutcome.cleared': '{label}',
    'maydayOutcome.evacuationOrdered': '{label}',
    'rescueCrews.in': '{row}[ ({unit})] went in[, side {entrySide}]',
    'rescueCrews.out': '{row}[ ({unit})] came out',
    'eventLog.time': '{event}[ (from {from})]',
  },
  'CW-H': {
    'scene.reported': 'Hazmat incident reported',
    'protectiveActions.evacuationOrdered': 'Evacuation ordered[: {evacuationArea}]',
    'protectiveActions.shelterOrdered': 'Shelter in place ordered[: {shelterArea}]',
    'protectiveActions.shelterLifted': 'Shelter in place lifted',
    notifications: '{label} notified',
    'notifications.chemtrec': 'CHEMTREC notified',
    'notifications.nationalResponseCenter': 'National Response Center notified',
    'beforeEntry.safetyBriefing': 'Safety briefing given before entry',
    'planReview.assistantSafetyOfficerTime':
      'Entry plan reviewed by the Assistant Safety Officer[, {assistantSafetyOfficerName}]',
    'planReview.groupSupervisorTime':
      'Entry plan reviewed by the Group Supervisor[, {groupSupervisorName}]',
    'planReview.incidentCommanderTime':
      'Entry plan reviewed by the Incident Commander[, {incidentCommanderName}]',
    'entryLog.onAir': '{name} on air[, {startPressure} psi]',
    'entryLog.in': '{name} entered the hot zone',
    'entryLog.out': '{name} left the hot zone',
    'entryLog.offAir': '{name} off air',
    'airMonitoring.time':
      'Air reading[ at {location}][, O₂ % {oxygen}][, LEL % {percentOfLel}][, CO ppm {carbonMonoxide}][, H₂S ppm {hydrogenSulfide}][, VOC ppm {voc}][, {other}]',
    'controlActions.started': 'Control action started: {action}',
    'controlActions.completed': 'Control action completed: {action}',
    'mutualAid.requested': 'Mutual aid requested[ from {agency}][: {resources}]',
    'mutualAid.arrived': 'Mutual aid[ from {agency}] arrived[: {resources}]',
    'mutualAid.released': 'Mutual aid[ from {agency}] released[: {resources}]',
    'termination.releaseControlled': 'Release controlled[: {controlMethod}]',
  },
  'CW-L': {
    'threat.firstCall': 'First call received',
    'threat.statusAsOf': 'Suspect status confirmed',
    'suspects.seen': '{row} last seen[: {lastLocation}]',
    'benchmarks.unifiedCommand': 'Unified Command established',
    'areas.cleared': '{name} cleared[ by {team}]',
    'areas.secured': '{name} secured',
    requests: '{label} requested',
    'survivors.opened': 'Reunification site opened[: {reunificationSite}]',
    'decisionLog.time': '{event}[ (by {by})]',
  },
  'CW-M': {
    'declaration.declared': 'MCI declared[, estimated patients: {estimatedPatients}]',
    'patients.first.asOf':
      'First patient count[, Red {red}][, Yellow {yellow}][, Green {green}][, Gray {gray}][, Black {black}]',
    'patients.current.asOf': 'Patient count updated',
    'patients.transported.asOf': 'Count of transported patients updated',
    'patients.released.asOf': 'Count of released patients updated',
    'benchmarks.capacityReceived': 'Hospital capacity received',
    notifications: '{label} notified',
    'notifications.supplies': 'MCI supplies requested',
    'vehicles.staged': '{unit}[ ({kind})] staged',
    'vehicles.committed': '{unit}[ ({kind})] committed',
    'transportLog.departed':
      'Patient[ {tagNumber}][, {category},] departed[ for {destination}][ with {unit}]',
  },
  'CS-P': {
    'facts.asOf': 'Facts for the public confirmed[ with {verifiedWith}]',
    'statement.approved': 'Initial statement approved[ by {approvedBy}]',
    'briefings.time': 'Media briefing[ at {location}][ by {speakers}]',
    'releases.approved': 'News release[ {number}] approved[ by {approvedBy}][: {subject}]',
    'releases.issued': 'News release[ {number}] issued[: {subject}]',
    'mediaLog.time': 'Media inquiry[ from {outlet}][: {question}]',
    'mediaLog.answered': 'Media inquiry[ from {outlet}] answered',
    'rumors.issued': 'Response to a rumor issued[: “{claim}”][ ({finding})]',
  },
  'CS-L': {
    'agencies.checkedIn': '{name} checked in[, represented by {representative}]',
    'stakeholders.lastUpdated': 'Update given to {name}',
    'requests.time': 'Agency request[ from {agency}][: {request}]',
    'requests.closed': 'Agency request[ from {agency}] closed[: {outcome}]',
    'briefings.time': 'Liaison briefing[ at {location}][ with {attendees}]',
    'demobilization.released': 'Agency released[: {agency}]',
  },
  'CS-S': {
    'setup.sceneSurvey': 'Safety survey of the scene',
    'analysis.inPlace': 'Mitigation in place[ for {area}][: {mitigations}]',
    controls: 'Safety control confirmed: {label}',
    'monitoring.time': 'Safety reading[ at {location}][: {reading}][; {action}]',
    'stoppages.time': 'Operation stopped or altered[: {condition}]',
    'stoppages.commanderTold': 'IC told of the stopped operation[: {condition}]',
    'stoppages.resumed': 'Stopped operation resumed[: {correction}]',
    'injuries.time': 'Safety report[ ({kind})][, {unit}][: {description}]',
    'review.safetyOfficerTime': 'Safety plan reviewed by the Safety Officer[, {safetyOfficerName}]',
    'review.operationsChiefTime':
      'Safety plan reviewed by the Operations Section Chief[, {operationsChiefName}]',
  },
  'CA-1': {
    'assessment.assessed': 'Incident complexity assessed[ by {assessor}]',
    'concurrence.incidentCommanderTime':
      'Complexity decision agreed by the Incident Commander[, {incidentCommanderName}]',
    'concurrence.agencyAdministratorTime':
      'Complexity decision agreed by the Agency Administrator[, {agencyAdministratorName}]',
  },
  PAR: {
    'unaccounted.lastContact': 'Last contact with {name}[ of {unit}][, {lastLocation}]',
    'unaccounted.commanderTold': 'IC told that {name}[ of {unit}] is unaccounted for',
    'unaccounted.found': '{name}[ of {unit}] found',
    response: 'Missing member: {label}',
    'roster.arrived': '{unit}[ ({agency})] signed in on the crew roster',
    'roster.released': '{unit}[ ({agency})] signed out on the crew roster',
  },
};

const PLACEHOLDER_PATTERN = /\[([^{]*)\{(\w+)\}([^\]]*)\]|\{(\w+)\}/g;

/** `boxId` has no row number. `readValue` returns the text of a placeholder, or ''. */
export function formatPhrase(
  templateCode: WorksheetCode,
  boxId: string,
  readValue: (name: string) => string,
): string {
  const phrases = PHRASES[templateCode];
  const phrase = phrases[boxId] ?? phrases[boxId.split('.')[0]!] ?? '{label}';
  return phrase.replace(PLACEHOLDER_PATTERN, (_match, prefix, optionalName, suffix, name) => {
    const value = readValue(name ?? optionalName);
    return name ? value || readValue('row') : value && prefix + value + suffix;
  });
}
