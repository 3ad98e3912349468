import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPackageFileName } from '../../export/fileNames';
import { FULL_SELECTION } from '../../export/formSelection';
import {
  describePackageForms,
  describeUnreadableParts,
  filterPackage,
} from '../../export/incidentPackage';
import { exportPackage } from '../../redux/share/thunks';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { AppText, Banner, Button, IconTile, Sheet } from '../ui';
import CheckboxRow from '../CheckboxRow';
import ExportProgressPanel from './ExportProgressPanel';
import FormChooser from './FormChooser';
import PackageLoadState from './PackageLoadState';
import { useIncidentPackage } from './useIncidentPackage';
import { useShareExport } from './useShareExport';

const TITLE = 'Share package';

interface Props {
  incidentId: string;
  onClose: () => void;
}

export default function PackageShareSheet({ incidentId, onClose }: Props): ReactElement {
  const { incidentPackage, hasFailed, loadPackage } = useIncidentPackage(incidentId);
  const { job, shareExport } = useShareExport(onClose);
  const [selection, setSelection] = useState(FULL_SELECTION);
  const [omitsEmptyPages, setOmitsEmptyPages] = useState(false);
  const [hasTimeline, setHasTimeline] = useState(false);

  if (!incidentPackage) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <PackageLoadState hasFailed={hasFailed} onRetry={loadPackage} />
      </Sheet>
    );
  }

  const selectedPackage = {
    ...filterPackage(incidentPackage, selection),
    omitsEmptyPages,
    hasTimeline,
  };
  const parts = [describePackageForms(selectedPackage), hasTimeline && 'timeline'].filter(Boolean);
  const isCoverOnly = selectedPackage.forms.length === 0 && !hasTimeline;
  const summary = isCoverOnly ? 'Cover only' : `Cover, ${parts.join(', ')}`;

  if (job) {
    return (
      <Sheet title="Building package" onClose={onClose} footer={<ExportProgressPanel job={job} />}>
        <View style={styles.file}>
          <IconTile text="PDF" size={sizes.touchTarget} />
          <View style={commonStyles.fill}>
            <AppText variant="bodyStrong">{getPackageFileName(selectedPackage)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </View>
        </View>
      </Sheet>
    );
  }

  const unreadableText = describeUnreadableParts(incidentPackage);
  const hasPeriod = selectedPackage.periods.length > 0;
  return (
    <Sheet
      title={TITLE}
      subtitle={hasPeriod ? summary : 'Choose at least one period'}
      onClose={onClose}
      footer={
        <Button
          label="Share PDF"
          icon="share"
          isDisabled={!hasPeriod}
          onPress={() => shareExport(exportPackage(selectedPackage))}
        />
      }
    >
      {unreadableText && (
        <Banner
          tone="warning"
          icon="alert"
          title="Part of it is not readable"
          message={unreadableText}
        />
      )}
      {incidentPackage.forms.length > 0 ? (
        <FormChooser
          periods={incidentPackage.periods}
          forms={incidentPackage.forms}
          selection={selection}
          onChange={setSelection}
        >
          <CheckboxRow
            hasDivider
            title="Timeline"
            subtitle="Only events from the chosen forms"
            isChecked={hasTimeline}
            onPress={() => setHasTimeline(!hasTimeline)}
          />
          <CheckboxRow
            hasDivider
            title="Leave out empty pages"
            subtitle="Pages of a form with no entries"
            isChecked={omitsEmptyPages}
            onPress={() => setOmitsEmptyPages(!omitsEmptyPages)}
          />
        </FormChooser>
      ) : (
        <Banner
          tone="accent"
          icon="info"
          title="Nothing is filled in yet"
          message="A worksheet joins the package once it has an entry, and a checklist once a task is checked."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
