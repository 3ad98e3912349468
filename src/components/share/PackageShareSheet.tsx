import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { exportPackage } from '../../redux/share/thunks';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import LoadingState from '../ui/LoadingState';
import Sheet from '../ui/Sheet';
import ExportProgressPanel from './ExportProgressPanel';
import PackageContents from './PackageContents';
import PackageFileRow from './PackageFileRow';
import SensitiveDetailsBanner from './SensitiveDetailsBanner';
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

  if (hasFailed) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Banner tone="danger" icon="alert" title="Could not read the saved entries" />
        <Button label="Try again" icon="repeat" onPress={loadPackage} />
      </Sheet>
    );
  }

  if (!incidentPackage) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <View style={styles.loading}>
          <LoadingState label="Reading the incident" />
        </View>
      </Sheet>
    );
  }

  if (job) {
    return (
      <Sheet title="Building package" onClose={onClose} footer={<ExportProgressPanel job={job} />}>
        <PackageFileRow incidentPackage={incidentPackage} />
      </Sheet>
    );
  }

  const sharePackage = (): void => shareExport(exportPackage(incidentPackage));
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={<Button label="Share PDF" icon="share" onPress={sharePackage} />}
    >
      <PackageFileRow incidentPackage={incidentPackage} />
      {incidentPackage.forms.length > 0 ? (
        <>
          <SensitiveDetailsBanner forms={incidentPackage.forms} />
          <PackageContents incidentPackage={incidentPackage} />
        </>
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
  // About the height of the loaded sheet, so that it barely moves when the contents arrive.
  loading: { height: 260 },
});
