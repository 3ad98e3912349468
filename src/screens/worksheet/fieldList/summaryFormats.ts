import type { WorksheetCode } from '../../../domain/formModel/template';

/**
 * How a table row reads as one line. `{id}` is a column or a group of check boxes, and `|` separates
 * parts. A part is omitted when its column is blank.
 */
type SummaryFormat = [title: string, detail: string, finishedColumnId?: string];

/** Keyed by table id. */
export const SUMMARY_FORMATS: Record<WorksheetCode, Record<string, SummaryFormat>> = {
  'CW-A': {
    objectives: ['{objective}', 'met {met}|{assignedTo}', 'met'],
    resources: [
      '{identifier}|{resource}',
      'released {released}|{arrived}|{assignment}|crew {personnel}|ETA {eta}|ordered {ordered}',
      'released',
    ],
    actions: ['{action}', '{time}'],
  },
  'CW-F': {
    assignments: ['{unit}|{division}', 'in {in}|out {out}|{rehab}|crew {crewCount}|{task}', 'out'],
    divisions: ['{name}', '{supervisor}|{channel}'],
    search: [
      '{area}|{unit}',
      '{victims} found|primary {primary}|secondary {secondary}',
      'secondary',
    ],
    mayday: ['{name}|{unit}', 'received {received}|cleared {cleared}|{location}', 'cleared'],
    rescueCrews: ['{unit}', 'in {in}|out {out}|crew {crewCount}|{entrySide}', 'out'],
    eventLog: ['{event}', '{time}|{from}'],
  },
  'CW-H': {
    products: ['{name}|{unNumber}', 'class {hazardClass}|guide {ergGuide}|{quantity}'],
    properties: ['{product}', 'IDLH {idlh}|LEL {lel}|UEL {uel}|flash point {flashPoint}'],
    entryLog: ['{name}|{team}', 'on air {onAir}|turn back {turnBack}', 'offAir'],
    airMonitoring: [
      '{time}|{location}',
      'O₂ {oxygen}|LEL {percentOfLel}|CO {carbonMonoxide}|H₂S {hydrogenSulfide}|VOC {voc}|{other}',
    ],
    controlActions: [
      '{action}',
      'started {started}|completed {completed}|{assignedTo}',
      'completed',
    ],
    mutualAid: [
      '{agency}|{resources}',
      'released {released}|arrived {arrived}|ETA {eta}|requested {requested}',
      'released',
    ],
    medicalMonitoring: [
      '{name}',
      '{cleared}|pulse before {pulseBefore}|pulse after {pulseAfter}',
      'cleared',
    ],
  },
  'CW-L': {
    suspects: ['{description}', '{weapons}|{lastLocation}|seen {seen}'],
    teams: ['{name}|{kind}', 'in {in}|out {out}|{area}|{task}|{leader}', 'out'],
    areas: [
      '{name}|{zone}',
      'cleared {cleared}|secured {secured}|{injured} injured|{team}',
      'secured',
    ],
    perimeter: ['{location}', '{ring}|{unit}'],
    decisionLog: ['{event}', '{time}|{by}'],
  },
  'CW-M': {
    hospitals: ['{name}', '{redOpen} Red|{yellowOpen} Yellow|{greenOpen} Green'],
    vehicles: ['{unit}|{kind}', 'staged {staged}|committed {committed}', 'committed'],
    transportLog: ['{category}|{destination}', '{unit}|{departed}'],
  },
  'CS-P': {
    briefings: ['{time}|{location}', '{speakers}|{interpreter}'],
    releases: ['{subject}', 'issued {issued}|approved {approved}|{channels}', 'issued'],
    mediaLog: ['{outlet}|{question}', '{time}|deadline {deadline}|answered {answered}', 'answered'],
    rumors: ['{claim}', '{finding}|response {issued}|{source}', 'issued'],
    partners: ['{agency}', '{name}|{phone}'],
  },
  'CS-L': {
    agencies: ['{name}|{kind}', '{representative}|{phone}'],
    stakeholders: ['{name}', 'next due {nextDue}|updated {lastUpdated}|{phone}'],
    requests: ['{request}', '{time}|closed {closed}|{agency}', 'closed'],
    briefings: ['{time}|{location}', '{attendees}'],
    agreements: ['{agency}', '{authority}'],
    demobilization: ['{agency}', 'released {released}|needed back {neededBack}', 'released'],
  },
  'CS-S': {
    analysis: ['{area}|{hazards}', 'in place {inPlace}|{assignedTo}|{mitigations}', 'inPlace'],
    hospitals: ['{name}', '{phone}|{travelMinutes} min|trauma {traumaLevel}'],
    monitoring: ['{reading}', '{time}|{location}'],
    stoppages: ['{condition}', 'stopped {time}|resumed {resumed}', 'resumed'],
    injuries: ['{kind}|{unit}', '{time}|{description}'],
  },
  'CA-1': {},
  PAR: {
    units: ['{unit}|{assignment}', '{released}|crew {crewCount}|{leader}', 'released'],
    rounds: ['{calledAt}|{trigger}', '{result}'],
    unaccounted: [
      '{name}|{unit}',
      'found {found}|last contact {lastContact}|{lastLocation}',
      'found',
    ],
    roster: ['{unit}|{agency}', 'released {released}|{members}|arrived {arrived}', 'released'],
  },
};
