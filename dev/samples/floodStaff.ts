import { createTableValues, prefixValues, type SamplePeriod } from './sampleIncident';

export const staffWorksheets: SamplePeriod['worksheets'] = {
  'CS-P': {
    ...prefixValues('setup', {
      officer: 'Mira Castellanos',
      mediaLine: '555-0170',
      approver: 'Incident Commander',
      'jic.virtual': true,
    }),
    ...prefixValues('facts', {
      summary: 'Cedar Creek has flooded the Mill District. Boat crews are checking every home.',
      displaced: '310',
    }),
    ...prefixValues('instructions', {
      'action.evacuate': true,
      area: 'Mill District',
      closures: 'Water Street bridge',
      shelterSite: 'Hillcrest High School',
    }),
    ...prefixValues('keyMessages', {
      first: 'Leave the Mill District now.',
      second: 'Never drive through floodwater.',
    }),
    ...prefixValues('rumors.1', {
      claim: 'The dam has failed',
      source: 'Social media',
      'finding.false': true,
      response: 'Posted the inspection result',
    }),
  },
  'CS-L': {
    ...prefixValues('setup', { officer: 'Tom Eriksen', phone: '555-0118', eocContact: 'J. Rao' }),
    ...createTableValues(
      'agencies',
      ['name', 'kind.assisting', 'kind.cooperating', 'representative', 'resources', 'personnel'],
      [
        ['County Sheriff', true, false, 'Sgt. Dube', 'Road closures, two boats', '14'],
        ['Public Works', true, false, 'K. Amsel', 'Pumps and sandbags', '22'],
        ['Valley Power', false, true, 'R. Tanaka', 'Line crews', '6'],
      ],
    ),
  },
  'CS-S': {
    ...prefixValues('setup', { officer: 'Capt. Peña', weather: 'Rain, 41 °F' }),
    ...prefixValues('hazards.present', { water: true, electrical: true, fatigue: true }),
    ...createTableValues(
      'analysis',
      ['area', 'hazards', 'mitigations', 'assignedTo'],
      [
        [
          'Mill District',
          'Swift water, open manholes',
          'Life jackets; no turnout gear',
          'Boat Group',
        ],
        ['East levee', 'Bank collapse', 'Lookout with air horn', 'Levee Group'],
      ],
    ),
    'message.text':
      'Wear a life jacket within 10 ft of the water. Rotate boat crews every two hours.',
  },
};

export const staffChecklists: SamplePeriod['checklists'] = {
  PIO: {
    officerName: 'Mira Castellanos',
    homeAgency: 'Alder County',
    events: [
      ['08:10', 'getBriefing'],
      ['08:40', 'gatherFacts'],
      ['09:05', 'getApproval', 'Evacuation notice, English and Spanish'],
      ['12:00', 'holdBriefings'],
      ['17:00', 'holdBriefings'],
    ],
  },
  LNO: {
    officerName: 'Tom Eriksen',
    homeAgency: 'Alder County Emergency Management',
    events: [
      ['08:12', 'getBriefing'],
      ['08:30', 'contactEoc'],
      ['09:15', 'listAssisting'],
      ['13:20', null, 'Valley Power cut service to the Mill District.'],
    ],
  },
  SOFR: {
    officerName: 'Capt. Luis Peña',
    homeAgency: 'Port Alder Fire Department',
    events: [
      ['08:08', 'getBriefing'],
      ['08:50', 'surveyScene'],
      ['09:00', 'identifyHazards'],
      ['14:35', 'stopUnsafeActs', 'Stopped a crew from wading in turnout gear'],
    ],
  },
};
