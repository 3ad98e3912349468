import type { IncidentData } from '../records/incidentData';
import { findDivision } from '../roster/divisions';
import { getArea, isStandbyArea } from '../roster/placements';
import { getUnitKey } from '../text/names';
import { groupItems } from '../utils/arrays';
import { getMissingUnits } from './missingMembers';
import type { Round, RoundMember } from './rounds';

export interface MemberGroup {
  key: string;
  /** Blank when the round has no other group. */
  title: string;
  isDivision: boolean;
  supervisor: string;
  members: RoundMember[];
  /** The unanswered members, except those with an open shortfall or an unknown crew size. */
  confirmableMembers: RoundMember[];
}

function createPlainGroup(title: string, members: RoundMember[]): MemberGroup {
  return {
    key: `/${title}`,
    title,
    isDivision: false,
    supervisor: '',
    members,
    confirmableMembers: [],
  };
}

function isStandbyGroup({ title }: MemberGroup): boolean {
  return isStandbyArea(getArea(title));
}

/** Returns the crews that were short when the round began, each division, Rehab, then the rest. */
export function getMemberGroups(data: IncidentData, { members }: Round): MemberGroup[] {
  const missingUnitIds = new Set(getMissingUnits(data).map(unit => unit.unitId));
  const isConfirmable = ({ status, expectedCount, unitId }: RoundMember): boolean =>
    status === 'unanswered' && expectedCount !== null && !missingUnitIds.has(unitId);

  const assigned = members.filter(member => !member.wasShort && member.division !== '');
  const divisions = Array.from(
    groupItems(assigned, member => getUnitKey(member.division)),
    ([key, divisionMembers]): MemberGroup => {
      const title = divisionMembers[0]!.division;
      return {
        key,
        title,
        isDivision: true,
        supervisor: findDivision(data, title)?.supervisor ?? '',
        members: divisionMembers,
        confirmableMembers: divisionMembers.filter(isConfirmable),
      };
    },
    // A heading over one unit would only repeat that unit's location.
  ).filter(group => group.members.length > 1 || group.supervisor !== '');
  const groupedMembers = new Set(divisions.flatMap(group => group.members));
  const others = members.filter(member => !member.wasShort && !groupedMembers.has(member));
  return [
    createPlainGroup(
      'Short at an earlier PAR',
      members.filter(member => member.wasShort),
    ),
    ...divisions.filter(group => !isStandbyGroup(group)),
    ...divisions.filter(isStandbyGroup),
    createPlainGroup(others.length < members.length ? 'Other units' : '', others),
  ].filter(group => group.members.length > 0);
}
