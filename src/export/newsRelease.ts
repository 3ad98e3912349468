import { type FieldValues, getText } from '../domain/formModel/worksheet';
import type { IncidentInput } from '../domain/incident/incident';
import { formatDateTime, parseTimestamp } from '../domain/time/timestamp';

const CAUSE_TEXTS = {
  'facts.cause.investigating': 'Under investigation',
  'facts.cause.released': 'Released by investigators',
};

const ACTION_TEXTS = {
  'instructions.action.evacuate': 'Evacuate.',
  'instructions.action.shelter': 'Shelter in place.',
  'instructions.action.avoid': 'Avoid the area.',
  'instructions.action.none': 'No action is needed.',
};

interface ReleaseSection {
  /** Absent for the opening statement. */
  heading?: string;
  paragraphs: string[];
}

/** What the preview, the PDF and the text of a news release all show. */
export interface NewsRelease {
  isDraft: boolean;
  status: string;
  headline: string;
  /** The incident number and the time of the facts; empty when neither is known. */
  dateline: string;
  /** Only sections that have text. */
  sections: ReleaseSection[];
}

/** `values` is the CS-P worksheet. A field is public only if this function names it. */
export function createNewsRelease(incident: IncidentInput, values: FieldValues): NewsRelease {
  function readText(fieldId: string): string {
    const timestamp = parseTimestamp(values[fieldId]);
    return timestamp ? formatDateTime(timestamp) : getText(values, fieldId).trim();
  }

  function readChoices(textsByFieldId: Record<string, string>): string {
    return Object.entries(textsByFieldId)
      .flatMap(([fieldId, text]) => (values[fieldId] === true ? [text] : []))
      .join(' ');
  }

  const sections: ReleaseSection[] = [
    { paragraphs: [readText('statement.text')] },
    {
      heading: 'What the public should do',
      paragraphs: [
        readChoices(ACTION_TEXTS),
        addLabel('Area', readText('instructions.area')),
        addLabel('Closures', readText('instructions.closures')),
        addLabel('Shelter/reunification site', readText('instructions.shelterSite')),
        addLabel('Languages and accessible formats', readText('instructions.languages')),
      ],
    },
    {
      heading: 'Confirmed facts',
      paragraphs: [
        readText('facts.summary'),
        addLabel('Injured', readText('facts.injured')),
        addLabel('Transported', readText('facts.transported')),
        addLabel('Confirmed dead', readText('facts.dead')),
        addLabel('Evacuated/displaced', readText('facts.displaced')),
        addLabel('Cause', readChoices(CAUSE_TEXTS)),
        addLabel('Responding', readText('facts.agencies')),
      ],
    },
    {
      heading: 'Key messages',
      paragraphs: ['keyMessages.first', 'keyMessages.second', 'keyMessages.third'].map(readText),
    },
    {
      heading: 'More information',
      paragraphs: [
        addLabel('Next update', readText('statement.nextUpdate')),
        addLabel('Official updates', readText('setup.officialChannel')),
        addLabel('Public line', readText('setup.publicLine')),
        addLabel('Media line', readText('setup.mediaLine')),
        addLabel('Media area', readText('setup.mediaArea')),
        addLabel('Public Information Officer', readText('setup.officer')),
      ],
    },
  ];

  const isDraft = !readText('statement.approvedBy') || !readText('statement.approved');
  return {
    isDraft,
    status: isDraft ? 'DRAFT: NOT APPROVED FOR RELEASE' : 'FOR IMMEDIATE RELEASE',
    headline: incident.name,
    dateline: [
      addLabel('Incident', incident.number ?? ''),
      addLabel('As of', readText('facts.asOf')),
    ]
      .filter(Boolean)
      .join(' · '),
    sections: sections
      .map(section => ({ ...section, paragraphs: section.paragraphs.filter(Boolean) }))
      .filter(section => section.paragraphs.length > 0),
  };
}

export function buildNewsReleaseText({
  status,
  headline,
  dateline,
  sections,
}: NewsRelease): string {
  const blocks = [
    ['NEWS RELEASE', status],
    [headline, dateline],
    ...sections.map(({ heading, paragraphs }) => [heading?.toUpperCase(), ...paragraphs]),
  ];
  return `${blocks.map(lines => lines.filter(Boolean).join('\n')).join('\n\n')}\n`;
}

function addLabel(label: string, text: string): string {
  return text && `${label}: ${text}`;
}
