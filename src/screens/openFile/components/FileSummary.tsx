import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ContentList, {
  ContentRow,
  DepartmentRow,
} from '../../../components/incidentFile/ContentList';
import { Banner, Card, Divider, SectionLabel } from '../../../components/ui';
import { formatCount } from '../../../domain/text/counts';
import type { IncidentPlan, OpenedFile } from '../../../redux/incidentFile/importThunks';
import { spacing } from '../../../theme/metrics';
import {
  getAlertTexts,
  getHeaderChangesText,
  getPlanCaption,
  getPlanContents,
  isKnownIncident,
} from '../planText';

const MAX_LISTED_INCIDENT_COUNT = 20;

function IncidentSummary({ plan }: { plan: IncidentPlan }): ReactElement {
  const alertTexts = getAlertTexts(plan);
  const headerText = getHeaderChangesText(plan);
  const contents = getPlanContents(plan);
  return (
    <>
      <Card style={styles.list}>
        <ContentRow
          icon="document"
          title={plan.remote.incident.name}
          subtitle={getPlanCaption(plan)}
        />
      </Card>
      {alertTexts && <Banner tone="danger" icon="alert" {...alertTexts} />}
      {(headerText !== '' || contents.length > 0) && (
        <>
          <SectionLabel>New to this device</SectionLabel>
          <Card style={styles.list}>
            {headerText !== '' && (
              <ContentRow icon="clock" tone="success" title="Incident" subtitle={headerText} />
            )}
            {headerText !== '' && contents.length > 0 && <Divider />}
            <ContentList contents={contents} tone="success" />
          </Card>
        </>
      )}
    </>
  );
}

function BackupSummary({ plans }: Pick<OpenedFile, 'plans'>): ReactElement {
  const changedPlans = plans.filter(plan => plan.changes);
  const newCount = changedPlans.filter(plan => !isKnownIncident(plan)).length;
  const counts = {
    new: newCount,
    'to merge': changedPlans.length - newCount,
    'up to date': plans.length - changedPlans.length,
  };
  const countText = Object.entries(counts)
    .flatMap(([label, count]) => (count > 0 ? formatCount(count, label, label) : []))
    .join(' · ');
  const isTruncated = changedPlans.length > MAX_LISTED_INCIDENT_COUNT;
  return (
    <>
      <Card style={styles.list}>
        <ContentRow
          icon="copy"
          title={`Backup of ${formatCount(plans.length, 'incident')}`}
          subtitle={countText}
        />
      </Card>
      {changedPlans.length > 0 && (
        <>
          <SectionLabel hint={isTruncated ? `The latest ${MAX_LISTED_INCIDENT_COUNT}` : undefined}>
            New to this device
          </SectionLabel>
          <Card style={styles.list}>
            {changedPlans.slice(0, MAX_LISTED_INCIDENT_COUNT).map((plan, index) => (
              <Fragment key={plan.remote.incident.id}>
                {index > 0 && <Divider />}
                <ContentRow
                  icon="document"
                  tone="success"
                  title={plan.remote.incident.name}
                  subtitle={getPlanCaption(plan)}
                />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

interface Props {
  file: OpenedFile;
}

function FileSummary({ file: { plans, department } }: Props): ReactElement {
  return (
    <>
      {plans.length === 1 && <IncidentSummary plan={plans[0]!} />}
      {plans.length > 1 && <BackupSummary plans={plans} />}
      {department && (
        <>
          <SectionLabel hint="Adds only what you lack">Department</SectionLabel>
          <Card style={styles.list}>
            <DepartmentRow department={department} />
          </Card>
        </>
      )}
    </>
  );
}

export default memo(FileSummary);

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: spacing.sm },
});
